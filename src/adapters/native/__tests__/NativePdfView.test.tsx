import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import { NativePdfView } from '../NativePdfView';

jest.mock('react-native-pdf', () => jest.fn(() => null));

describe('NativePdfView', () => {
  it('opens the local file with certificate validation on', () => {
    const handlers = { onPageChange: jest.fn(), onLinkPress: jest.fn(), onError: jest.fn() };

    render(<NativePdfView uri="file:///documents/rulebook.pdf" {...handlers} />);

    expect(jest.mocked(Pdf as unknown as jest.Mock).mock.lastCall[0]).toMatchObject({
      source: { uri: 'file:///documents/rulebook.pdf' },
      trustAllCerts: false,
      onPageChanged: handlers.onPageChange,
      onPressLink: handlers.onLinkPress,
    });
  });
});
