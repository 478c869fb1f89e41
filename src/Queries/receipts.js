import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// The server's final answers about a receipt: another user's, too large, or unknown to the store.
const REFUSAL_STATUSES = [409, 413, 422];

// Separate from the stored values, which signing out deletes: an unsent receipt is a payment that has bought nothing yet.
const storage = createAsyncStorage('unsent-receipts');

function isReceiptRefused(error) {
    return REFUSAL_STATUSES.includes(error.status);
}

/** @returns {Promise<import('Services/interfaces').StorePurchase[]>} */
export async function listUnsentPurchases(userId) {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(`${userId}/`));
    const values = await Promise.all(keys.map((key) => storage.getItem(key)));
    return values.filter(Boolean).map((value) => JSON.parse(value));
}

/**
 * Sends a receipt to the server, and keeps it on this phone until the server has recorded or refused it.
 *
 * @param {import('Services/interfaces').StorePurchase} purchase
 * @returns {Promise<import('Api/schema').components['schemas']['PurchaseRead'] | null>} Null if it is still unsent.
 */
export async function submitPurchase(api, userId, purchase) {
    const key = `${userId}/${purchase.receipt}`;
    await storage.setItem(key, JSON.stringify(purchase));
    try {
        const recordedPurchase = await api.post('/purchases', { body: { receipt: purchase.receipt } });
        await storage.removeItem(key);
        return recordedPurchase;
    } catch (error) {
        if (!isReceiptRefused(error)) {
            return null;
        }
        await storage.removeItem(key);
        throw error;
    }
}
