import { expect, openTab, test } from './support/fixtures';

test('a stored session opens the home tabs', async ({ createPlayer, openApp }) => {
    const page = await openApp(await createPlayer());

    await openTab(page, 'Stats');

    await expect(page.getByRole('tab', { name: 'Stats', exact: true })).toHaveAttribute('aria-selected', 'true');
});
