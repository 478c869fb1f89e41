import Config from 'react-native-config';

/**
 * @param {string} [defaultApiUrl]
 * @returns {import('../interfaces').Services['config']}
 */
export function readConfig(defaultApiUrl) {
    const apiUrl = Config.API_URL?.trim() || defaultApiUrl;
    if (!apiUrl) {
        throw new Error('API_URL is not set. Set it in .env and rebuild the app.');
    }
    return { apiUrl: apiUrl.replace(/\/+$/, '') };
}
