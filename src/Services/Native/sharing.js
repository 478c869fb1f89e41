import Share from 'react-native-share';

async function openShareSheet(content) {
    await Share.open({ ...content, failOnCancel: false });
}

/** @type {import('../interfaces').Sharing} */
export const sharing = {
    shareImage: (file) => openShareSheet({ url: file.uri, type: file.mimeType }),
    shareText: (text) => openShareSheet({ message: text })
};
