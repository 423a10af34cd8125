import type { Page } from '@playwright/test';
import axeCore from 'axe-core';

import type { Language } from '@/domain/language';
import { MIN_TARGET_SIZE } from '@/ui/tokens';

declare const axe: typeof axeCore;

// The language switch names each language in that language.
const ARABIC_NAME_PATTERN = /\p{Script=Arabic}|^English$/u;

async function loadAxe(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axeCore.source);
}

/** Runs every default rule of axe-core on the whole document. */
export async function listAxeViolations(page: Page) {
  await loadAxe(page);
  return page.evaluate(async () => {
    const { violations } = await axe.run({ resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
  });
}

/** Describes each focusable element of the topmost dialog, or else of the showing screen. */
async function listControls(page: Page) {
  await loadAxe(page);
  return page.evaluate(() => {
    const root = document.querySelector('[role=dialog]') ?? document.body;
    axe.setup();
    const controls = [
      ...root.querySelectorAll<HTMLElement>('a, button, input, textarea, [tabindex]:not(h1)'),
    ]
      .filter((element) => element.checkVisibility({ visibilityProperty: true }))
      .map((element) => ({
        role: element.matches('input') ? 'input' : axe.commons.aria.getRole(element),
        name: axe.commons.text.accessibleText(element),
        size: Math.min(element.offsetWidth, element.offsetHeight),
      }));
    axe.teardown();
    return controls;
  });
}

export async function listControlFaults(page: Page, language: Language) {
  const controls = await listControls(page);
  if (controls.length === 0) return ['no controls found'];
  return controls.flatMap(({ role, name, size }) =>
    [
      !role && 'has no role',
      !name && 'has no name',
      language === 'ar' && !ARABIC_NAME_PATTERN.test(name) && 'has no Arabic name',
      size < MIN_TARGET_SIZE && `is only ${size} px`,
    ]
      .filter(Boolean)
      .map((fault) => `${role} "${name}" ${fault}`),
  );
}

/** Lists wholly Arabic texts that a screen reader would read with another language's voice. */
/** Ignores an announcement that expired between the query and the check. */
export function listUnmarkedArabic(page: Page) {
  return page
    .getByText(/^[^a-z]*[ء-ي][^a-z]*$/i)
    .evaluateAll((elements) =>
      elements
        .filter((element) => element.isConnected && !element.matches(':lang(ar)'))
        .map(({ textContent }) => textContent),
    );
}
