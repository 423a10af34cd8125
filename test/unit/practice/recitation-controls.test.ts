import { setupI18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { createElement } from 'react';
import { act, create } from 'react-test-renderer';

import { ServicesContext } from '@/features/common/services-context';
import { useProgress } from '@/features/common/use-progress';
import {
  type RecitationControls,
  useRecitationControls,
} from '@/features/recitation/use-recitation-controls';

import { createPracticeHarness } from './practice-harness';

// These import React Native, which does not load on plain Node.
jest.mock('@/ui/announce', () => ({ announceMessage: jest.fn() }));
jest.mock('@/ui/toast', () => ({ showToast: jest.fn() }));
Object.assign(globalThis, {
  IS_REACT_ACT_ENVIRONMENT: true,
  IS_REACT_NATIVE_TEST_ENVIRONMENT: true,
});

test('undo after skipping a partly counted item removes the latest tap', async () => {
  const harness = await createPracticeHarness();
  const recitation = harness.getRecitation(27, 'morning');
  const [completedIndex, skippedIndex] = recitation.steps.flatMap(({ item }, index) =>
    item.repeat === 3 ? index : [],
  );
  const onRender = jest.fn();
  const getControls = (): RecitationControls => onRender.mock.lastCall[0];
  function ControlsHost() {
    onRender(useRecitationControls(recitation, useProgress(recitation.steps)));
    return null;
  }
  const i18n = setupI18n({ locale: 'en', messages: { en: {} } });
  const host = createElement(
    ServicesContext,
    { value: harness.services },
    createElement(ControlsHost),
  );
  await act(async () => void create(createElement(I18nProvider, { i18n }, host)));
  const tapStep = async (index: number, tapCount: number) => {
    await act(async () => getControls().showStep(index));
    for (let tap = 0; tap < tapCount; tap++) {
      await act(async () => {
        getControls().handleTap();
        await harness.store.write(() => {});
      });
    }
  };
  await tapStep(completedIndex, 3);
  await tapStep(skippedIndex, 2);
  await act(async () => getControls().showNext());

  await act(() => getControls().undoTap());

  const getCount = (index: number) => harness.getCount(recitation.steps[index].item.id, 'morning');
  expect([getCount(completedIndex), getCount(skippedIndex)]).toEqual([3, 1]);
});
