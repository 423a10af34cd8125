import { screen } from '@testing-library/react-native';

import { LANGUAGES } from '@/domain/language';

import { renderApp, routes } from '../support/render-app';

/** The links that open each route which needs parameters. */
const LINKS_BY_ROUTE: Record<string, string[]> = {
  '/+not-found': ['/no-such-page'],
};

const links = routes
  .keys()
  .filter((file) => !file.includes('_layout'))
  .map((file) => file.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
  .flatMap((route) => LINKS_BY_ROUTE[route] ?? [route.replace(/\[\w+\]/, '27')]);

const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

beforeEach(() => consoleSpies.forEach((spy) => spy.mockClear()));
afterEach(() => expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]));

describe.each(LANGUAGES)('in language %s', (language) => {
  const scriptPattern = language === 'ar' ? /[ء-ي]/ : /[a-z]/;

  test.each(links)('a link to %s shows a titled screen without warnings', async (route) => {
    await renderApp({ route, language });

    expect(screen.getAllByRole('heading')[0]).toHaveTextContent(scriptPattern);
  });
});
