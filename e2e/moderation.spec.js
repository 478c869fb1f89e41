import { expect, test } from './support/fixtures';
import { createReport, getButton } from './support/moderation';
import { createPost, getPostCard } from './support/posts';

const POST_TEXT = 'Immortal accounts for sale.';

test('acceptance 11: three reports move a post from the feed to the moderation queue', async ({
    createPlayer,
    openApp
}) => {
    const author = await createPlayer();
    const post = await createPost(author, { text: POST_TEXT });
    await createPost(author, { text: 'Anyone up for a game?' });
    await createReport(await createPlayer(), 'post', post.id);
    await createReport(await createPlayer(), 'post', post.id);
    const page = await openApp(await createPlayer(), '/feed');

    await getButton(getPostCard(page, POST_TEXT), 'Post options').click();
    await getButton(page, 'Report post').click();
    await page.getByRole('radio', { name: /Spam or scam/ }).click();
    await getButton(page, 'Send report').click();
    await getButton(page, 'Done').click();

    await expect(getPostCard(page, 'Anyone up for a game?')).toBeVisible();
    await expect(getPostCard(page, POST_TEXT)).toHaveCount(0);
    const moderatorPage = await openApp(await createPlayer({ role: 'moderator' }), '/moderation');
    await expect(getPostCard(moderatorPage, POST_TEXT)).toContainText('3 reports');
});

test('a block from a post menu hides the author until the profile menu unblocks them', async ({
    createPlayer,
    openApp
}) => {
    const author = await createPlayer({ handle: 'seller' });
    await createPost(author, { text: POST_TEXT });
    const page = await openApp(await createPlayer(), '/feed');

    await getButton(page, 'Post options').click();
    await getButton(page, 'Block seller').click();
    await getButton(page, 'Block').click();

    await expect(getPostCard(page, POST_TEXT)).toHaveCount(0);

    await page.goto(`/players/${author.id}`);
    await getButton(page, 'Player options').click();
    await getButton(page, 'Unblock seller').click();

    await expect(getPostCard(page, POST_TEXT)).toBeVisible();
});

test('a player banned while writing is told why and keeps the draft', async ({ createPlayer, openApp }) => {
    const author = await createPlayer({ handle: 'seller' });
    await createReport(await createPlayer(), 'user', author.id);
    const page = await openApp(author, '/feed');
    await getButton(page, 'Post').click();
    await page.getByLabel('Post text').fill(POST_TEXT);
    const moderatorPage = await openApp(await createPlayer({ role: 'moderator' }), '/moderation');
    await getButton(moderatorPage, 'Ban').click();
    await getButton(moderatorPage, 'Ban player').click();
    await expect(moderatorPage.getByText('All clear')).toBeVisible();

    await getButton(page, 'Publish').click();

    await expect(page.getByText(/Your account is banned/)).toBeVisible();
    await expect(page.getByLabel('Post text')).toHaveValue(POST_TEXT);
});
