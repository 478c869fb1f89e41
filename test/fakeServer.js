import openApiDocument from '../server/openapi.json';

export function buildErrorResponse(status, code, headers) {
    return new Response(JSON.stringify({ code, detail: code }), { status, headers });
}

function findPathTemplate(method, pathname) {
    const templates = Object.keys(openApiDocument.paths).filter(
        (template) =>
            method.toLowerCase() in openApiDocument.paths[template] &&
            new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`).test(pathname)
    );
    return templates.includes(pathname) ? pathname : templates[0];
}

/**
 * Replaces `fetch` with a server that answers from `routes`. A route without an entry answers 404.
 *
 * @param {Record<string, any>} routes Keyed like 'GET /posts/{post_id}', as in the OpenAPI file. A value is a response
 *     body, null for 204, a Response, or a function of `{ pathname, query, body }` that returns one of those. A function
 *     that throws is a network failure. A test may change `routes` later.
 */
export function startFakeServer(routes) {
    const requests = [];

    global.fetch = async (request) => {
        const { pathname, searchParams } = new URL(request.url);
        const route = `${request.method} ${findPathTemplate(request.method, pathname)}`;
        const text = await request.text();
        const details = { pathname, query: Object.fromEntries(searchParams), body: text ? JSON.parse(text) : null };
        requests.push({ route, details });

        const result = typeof routes[route] === 'function' ? await routes[route](details) : routes[route];
        if (result === undefined) {
            return buildErrorResponse(404, 'not_found');
        }
        if (result instanceof Response) {
            return result.clone();
        }
        return result === null ? new Response(null, { status: 204 }) : new Response(JSON.stringify(result));
    };

    return {
        routes,
        /** Returns the `{ pathname, query, body }` of each request to `route`, oldest first. */
        getRequests: (route) => requests.filter((request) => request.route === route).map(({ details }) => details)
    };
}
