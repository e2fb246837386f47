import { getErrorMessage } from '../getErrorMessage';

it("finds a code in a feature's namespace and fills in the details", () => {
  const data = { code: 'code_invalid', details: { remainingAttemptCount: 3 } };

  expect(getErrorMessage({ status: 401, data })).toBe("That code isn't right. Tries left: 3.");
});

it.each([
  { status: 500, data: { code: 'unlisted_code', message: 'Traceback' } },
  { status: 'PARSING_ERROR', data: '<html>Bad Gateway</html>' },
  new Error('undefined is not a function'),
])('hides the technical text of %j', (error) => {
  expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
});

it('reports a timeout as a missing connection', () => {
  expect(getErrorMessage({ status: 'TIMEOUT_ERROR' })).toMatch(/^No connection/);
});
