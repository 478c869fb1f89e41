/** Returns an absolute URL for an image URL from the server, which can be relative to the API. */
export function resolveImageUrl(imageUrl, apiUrl) {
    return imageUrl.startsWith('/') ? apiUrl + imageUrl : imageUrl;
}
