import { readFileSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { openTab, pressButton, renderApp } from '../../../test/support/renderApp';
import { loadStrings } from '../../i18n/resources';

const { summary, topics } = loadStrings('en').privacy;
const paragraphs = [summary, ...Object.values(topics).map(({ text }) => text)];

test('shows every paragraph of the statement', async () => {
    await renderApp();
    await openTab('Settings');

    await pressButton(/^Privacy/);

    expect(paragraphs.filter((paragraph) => !screen.queryByText(paragraph))).toEqual([]);
});

test('docs/privacy.md contains every paragraph of the statement', () => {
    const markdown = readFileSync(path.join(__dirname, '../../../docs/privacy.md'), 'utf8');
    const unwrappedText = markdown.replace(/\s+/g, ' ');

    expect(paragraphs.filter((paragraph) => !unwrappedText.includes(paragraph))).toEqual([]);
});
