const POLL_INTERVAL_MS = 2000;

/**
 * A PushService that receives the messages that the server's /dev page emits.
 *
 * @param {string} apiUrl
 * @returns {import('Services/interfaces').PushService}
 */
export function createFakePush(apiUrl) {
    const token = `fake-${Math.random().toString(36).slice(2)}`;

    async function takeMessages() {
        const response = await fetch(`${apiUrl}/dev/push/devices/${token}/messages`, { method: 'DELETE' });
        return response.ok ? response.json() : [];
    }

    return {
        async register() {
            console.info(`Fake push token: ${token}`);
            return token;
        },
        onMessage(listener) {
            const timer = setInterval(async () => {
                // An unreachable server has no messages.
                const messages = await takeMessages().catch(() => []);
                for (const { is_opened: isOpened, ...message } of messages) {
                    listener({ ...message, isOpened });
                }
            }, POLL_INTERVAL_MS);
            return () => clearInterval(timer);
        }
    };
}
