import { fireEvent, screen } from '@testing-library/react-native';

import { buildNewsItem, buildPage } from '../../../../test/buildContent';
import { buildEvent } from '../../../../test/buildEvent';
import { respondWithError, type FakeResponses } from '../../../../test/FakeApi';
import { renderRoute, renderWithProviders } from '../../../../test/render';
import { NewsTab } from '../NewsTab';

const NEWS_ROUTE = 'GET /events/e1/news';

const renderTab = (response: FakeResponses[string]) =>
  renderWithProviders(<NewsTab event={buildEvent()} />, { responses: { [NEWS_ROUTE]: response } });

describe('NewsTab', () => {
  it('lists a story with its date', async () => {
    await renderTab(buildPage(buildNewsItem()));

    expect(
      await screen.findByRole('button', { name: /^Day one, \d+ Mar 2020$/ }),
    ).toBeOnTheScreen();
  });

  it('explains an empty list', async () => {
    await renderTab(buildPage());

    expect(await screen.findByText('No news yet')).toBeOnTheScreen();
  });

  it('loads a page that failed with "Load more"', async () => {
    const { api } = await renderTab((request) =>
      request.query.offset === '0'
        ? { items: [buildNewsItem()], totalCount: 2, nextOffset: 1 }
        : respondWithError(500, 'internal_error')(request),
    );
    fireEvent(await screen.findByTestId('news-list'), 'endReached');
    const loadMoreButton = await screen.findByRole('button', { name: 'Load more' });
    api.setResponse(NEWS_ROUTE, buildPage(buildNewsItem({ id: 'n2', title: 'Preview' })));

    fireEvent.press(loadMoreButton);

    expect(await screen.findByText('Preview')).toBeOnTheScreen();
  });
});

describe('NewsDetailScreen', () => {
  it('renders the body as text', async () => {
    const responses = { 'GET /news/n1': buildNewsItem({ bodyHtml: '<p>Fuel &amp; water</p>' }) };

    await renderRoute('NewsDetail', { newsId: 'n1' }, { responses });

    expect(await screen.findByText('Fuel & water')).toBeOnTheScreen();
  });
});
