import { v4 as generateUuid } from 'uuid';
import { object, string } from 'yup';

import { MAX_IMAGE_COUNT, UPLOAD_LIFETIME_MS } from 'Constants/media';
import { PARTY_QUEUES } from 'Constants/queues';
import { buildMaxLengthTest } from 'Utils/text';

// The server enforces the same limit.
export const MAX_POST_LENGTH = 2000;

/**
 * @typedef {object} Attachment It is uploading while it has neither `media` nor `error`.
 * @property {string} id
 * @property {import('Services/interfaces').LocalFile} file
 * @property {import('Api/schema').components['schemas']['MediaRead'] | null} media
 * @property {number | null} uploadedAt Milliseconds since the epoch.
 * @property {{ code: string, isRetryable: boolean } | null} error
 *
 * @typedef {object} Draft
 * @property {string} clientId Stays the same until the draft is published, so that a retry posts once.
 * @property {string} text
 * @property {boolean} hasLfg
 * @property {import('Api/schema').components['schemas']['LfgCardCreate']} lfg Kept while `hasLfg` is false.
 * @property {{ accountId: string, matchId: string, card: object } | null} match
 * @property {Attachment[]} attachments
 */

/** Its messages are translation keys. */
export const FIELDS_SCHEMA = object({
    text: string().test(buildMaxLengthTest(MAX_POST_LENGTH, 'composer.textTooLong'))
});

/** @returns {Attachment} */
export function createAttachment(file) {
    return { id: generateUuid(), file, media: null, uploadedAt: null, error: null };
}

/** Returns the attachment that uploads the same file again. */
export function restartUpload({ file }) {
    return createAttachment(file);
}

function restoreAttachment(attachment) {
    const hasExpired = attachment.media && Date.now() - attachment.uploadedAt >= UPLOAD_LIFETIME_MS;
    return hasExpired || attachment.error?.isRetryable ? restartUpload(attachment) : attachment;
}

/**
 * Returns the draft to edit: the stored one or a new one, plus what another screen shares. A shared image is added even
 * to a full draft, and the user chooses what to remove.
 *
 * @param {Draft | null} storedDraft
 * @param {import('Api/schema').components['schemas']['UserProfile']} profile
 * @param {{ imageFile?: import('Services/interfaces').LocalFile, match?: Draft['match'] }} [params]
 * @returns {Draft}
 */
export function openDraft(storedDraft, profile, { imageFile, match } = {}) {
    const draft = storedDraft ?? {
        clientId: generateUuid(),
        text: '',
        hasLfg: false,
        lfg: { looking_for: 'duo', agents: profile.main_agents, mode: PARTY_QUEUES[0] },
        match: null,
        attachments: []
    };
    const attachments = draft.attachments.map(restoreAttachment);
    if (imageFile && !attachments.some(({ file }) => file.uri === imageFile.uri)) {
        attachments.push(createAttachment(imageFile));
    }
    return { ...draft, attachments, match: match ?? draft.match };
}

/** @param {Draft} draft */
export function hasContent({ text, hasLfg, match, attachments }) {
    return text.trim() !== '' || hasLfg || match !== null || attachments.length > 0;
}

export function hasVideo(attachments) {
    return attachments.some(({ file }) => file.kind === 'video');
}

/** Returns the translation key of the reason that these attachments cannot share a post, or null. */
export function getAttachmentConflict(attachments) {
    if (attachments.length > 1 && hasVideo(attachments)) {
        return 'errors.video_must_be_alone';
    }
    return attachments.length > MAX_IMAGE_COUNT ? 'composer.attachments.tooMany' : null;
}

/**
 * @param {Draft} draft Every attachment must have its `media`.
 * @returns {import('Api/schema').components['schemas']['PostCreate']}
 */
export function buildPostBody({ clientId, text, hasLfg, lfg, match, attachments }) {
    return {
        client_id: clientId,
        text: text.trim(),
        media_keys: attachments.map(({ media }) => media.key),
        lfg: hasLfg ? lfg : null,
        match: match && { account_id: match.accountId, match_id: match.matchId }
    };
}

function describeContent({ text, lfg, match }, mediaKeys) {
    return JSON.stringify([text, mediaKeys, lfg && [lfg.looking_for, lfg.agents, lfg.mode], Boolean(match)]);
}

/** False when an earlier attempt, whose response was lost, published the draft before it was edited. */
export function isPostOfBody(post, body) {
    const postKeys = post.media.map(({ key }) => key);
    return describeContent(post, postKeys) === describeContent(body, body.media_keys);
}
