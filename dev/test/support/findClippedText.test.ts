import { afterAll, beforeAll, expect, test } from 'vitest';
import { launchChromium } from '../../browser/launchChromium';
import { findClippedText } from './findClippedText';

const text = 'Campo de Golf Las Golondrinas';

let browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

async function findReasons(outerStyle, textStyle) {
  const page = await browser.newPage({ viewport: { width: 320, height: 568 } });
  await page.setContent(
    `<div style="${outerStyle}"><div style="white-space:pre-wrap;${textStyle}">${text}</div></div>`,
  );
  return (await findClippedText(page)).map((finding) => finding.reason);
}

test.each([
  ['wrapped text', 'width:100px', ''],
  ['text that scrolls sideways', 'width:100px;overflow-x:auto', 'width:max-content'],
  ['text that scrolls down', 'width:100px;height:20px;overflow-y:auto', ''],
  ['invisible text', 'width:10px;opacity:0', ''],
  ['an overlay outside its parent', 'width:0;position:relative', 'position:absolute;width:200px'],
])('accepts %s', async (_name, outerStyle, textStyle) => {
  expect(await findReasons(outerStyle, textStyle)).toEqual([]);
});

test.each([
  [
    'an ellipsis',
    'width:100px',
    'white-space:nowrap;overflow:hidden;text-overflow:ellipsis',
    'truncated',
  ],
  [
    'a line limit',
    'width:100px',
    'display:-webkit-box;-webkit-box-orient:vertical;-webkit-line-clamp:2;overflow:clip;text-overflow:ellipsis',
    'truncated',
  ],
  ['a word on two lines', 'width:60px', 'overflow-wrap:break-word', 'brokenWord'],
  ['a fixed height', 'width:100px;height:20px', '', 'overflowsAncestor'],
  ['a row wider than its parent', 'width:100px', 'width:max-content', 'overflowsAncestor'],
  ['text beyond the screen', 'position:fixed;left:250px;width:300px', '', 'outsideScreen'],
])('reports %s', async (_name, outerStyle, textStyle, expectedReason) => {
  expect(await findReasons(outerStyle, textStyle)).toEqual([expectedReason]);
});
