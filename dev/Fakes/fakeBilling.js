import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const PLANS = [
    { product: 'pro_year', displayPrice: '€29.99', price: 29.99, currencyCode: 'EUR' },
    { product: 'pro_month', displayPrice: '€3.99', price: 3.99, currencyCode: 'EUR' },
    { product: 'boost_24h', displayPrice: '€1.49', price: 1.49, currencyCode: 'EUR' }
];

// The purchase history of this phone's store account: the product of each receipt.
const storage = createAsyncStorage('fake-app-store');

/**
 * A Billing whose checkout ends as the server's /dev page says.
 *
 * @param {string} apiUrl
 * @returns {import('Services/interfaces').Billing}
 */
export function createFakeBilling(apiUrl) {
    async function callStore(path, options) {
        const response = await fetch(`${apiUrl}/dev/billing/${path}`, options);
        if (!response.ok) {
            throw new Error(`The fake store answered path=${path} with status=${response.status}`);
        }
        return response.json();
    }

    return {
        listPlans: async () => ((await callStore('outcome')) === 'unavailable' ? [] : PLANS),
        async purchase(product) {
            const receipt = await callStore('receipts', {
                method: 'POST',
                headers: { 'Content-Type': 'application/json' },
                body: JSON.stringify({ product })
            });
            if (!receipt) {
                return null;
            }
            await storage.setItem(receipt, product);
            return { product, receipt };
        },
        async restore() {
            const receipts = await storage.getAllKeys();
            return Promise.all(receipts.map(async (receipt) => ({ receipt, product: await storage.getItem(receipt) })));
        }
    };
}
