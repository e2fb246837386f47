import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildCategory,
  buildCompetitor,
  buildEvent,
  buildStage,
} from '../../../../test/buildEvent';
import { buildUser } from '../../../../test/buildUser';
import type { FakeApi } from '../../../../test/FakeApi';
import { pressButton } from '../../../../test/pressButton';
import { renderRoute, type RenderOptions } from '../../../../test/render';
import type { RootParamList } from '../../../navigation/types';

export function renderConsole<Name extends keyof RootParamList>(
  name: Name,
  params: RootParamList[Name],
  options: RenderOptions = {},
) {
  return renderRoute(name, params, {
    user: buildUser({ role: 'organizer' }),
    ...options,
    responses: {
      'GET /series': [],
      'GET /events/e1': buildEvent(),
      'GET /events/e1/categories': [buildCategory()],
      'GET /events/e1/stages': [buildStage()],
      'GET /events/e1/competitors': [buildCompetitor()],
      'GET /events/e1/logistics-options': [],
      'GET /events/e1/schedule-items': [],
      ...options.responses,
    },
  });
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pickDateOrTime(label: string, text: string) {
  await pressButton(label);
  fireEvent.changeText(screen.getByTestId('date-picker'), text);
}

/** Returns the body of the `requestCount`th request to `route`, once it has been sent. */
export async function waitForBody(api: FakeApi, route: string, requestCount = 1) {
  await waitFor(() => expect(api.getRequests(route)).toHaveLength(requestCount));
  return api.getRequests(route).at(-1)?.body;
}
