import { callApi, createEmail, signUpUser } from '~/tests/contract/support/apiCalls';
import type { ContractServer } from '~/tests/contract/support/contractServer';

function expectError(reply: unknown, status: number, code: string) {
  expect(reply).toMatchObject({ status, body: { code, message: expect.any(String) } });
}

export function describeAccounts(getServer: () => ContractServer) {
  let user: Awaited<ReturnType<typeof signUpUser>>;

  function post(path: string, body: object) {
    return callApi(getServer(), `POST ${path}`, { body });
  }

  function refreshTokens(refreshToken: string) {
    return post('/auth/refresh', { refreshToken });
  }

  async function requestCode(purpose: 'magic' | 'reset') {
    await post(`/auth/${purpose}`, { email: user.email });
    return getServer().readMailedCode(user.email, purpose);
  }

  describe('accounts', () => {
    beforeEach(async () => {
      user = await signUpUser(getServer());
    });

    it('logs in with the address in any case and with spaces around it', async () => {
      const email = ` ${user.email.toUpperCase()} `;

      const reply = await post('/auth/login', { ...user.credentials, email });

      expect(reply).toEqual({
        status: 200,
        body: {
          accessToken: expect.any(String),
          refreshToken: expect.any(String),
          userId: user.userId,
          email: user.email,
          emailConfirmed: false,
          passwordRemoved: false,
        },
      });
    });

    it('refuses a taken address', async () => {
      expectError(await post('/auth/signup', user.credentials), 409, 'email_taken');
    });

    it('refuses a password of 7 characters', async () => {
      const reply = await post('/auth/signup', { email: createEmail(), password: '1234567' });

      expectError(reply, 422, 'invalid_request');
    });

    it('answers alike for a wrong password and an unknown address', async () => {
      const password = 'wrong password';

      const reply = await post('/auth/login', { email: user.email, password });

      expectError(reply, 401, 'invalid_credentials');
      expect(await post('/auth/login', { email: createEmail(), password })).toEqual(reply);
    });

    it('returns the same successor for a repeated refresh', async () => {
      const firstReply = await refreshTokens(user.refreshToken);

      const secondReply = await refreshTokens(user.refreshToken);

      expect(secondReply.status).toBe(200);
      expect((await refreshTokens(firstReply.body.refreshToken)).status).toBe(200);
    });

    it('refuses a refresh token once its successor has been used', async () => {
      await refreshTokens((await refreshTokens(user.refreshToken)).body.refreshToken);

      expectError(await refreshTokens(user.refreshToken), 401, 'session_expired');
    });

    it('accepts neither kind of token as the other', async () => {
      const pullReply = await callApi(getServer(), 'GET /sync', { accessToken: user.refreshToken });

      expectError(pullReply, 401, 'invalid_token');
      expectError(await refreshTokens(user.accessToken), 401, 'session_expired');
    });

    it('revokes both tokens on logout', async () => {
      const reply = await post('/auth/logout', { refreshToken: user.refreshToken });

      expect(reply.status).toBe(204);
      expectError(await user.call('GET /sync'), 401, 'invalid_token');
      expectError(await refreshTokens(user.refreshToken), 401, 'session_expired');
    });

    it.each(['magic', 'reset'])('accepts a %s request for an unknown address', async (purpose) => {
      const reply = await post(`/auth/${purpose}`, { email: createEmail() });

      expect(reply).toEqual({ status: 202, body: '' });
    });

    it('accepts a magic code once', async () => {
      const body = { email: user.email, code: await requestCode('magic') };

      expect((await post('/auth/magic/confirm', body)).status).toBe(200);
      expectError(await post('/auth/magic/confirm', body), 401, 'invalid_code');
    });

    it('refuses the right code after 5 wrong attempts', async () => {
      const code = await requestCode('magic');
      for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
        await post('/auth/magic/confirm', { email: user.email, code: 'AAAA-AAAA-AAAA' });
      }

      const reply = await post('/auth/magic/confirm', { email: user.email, code });

      expectError(reply, 401, 'invalid_code');
    });

    it('removes the password and sessions of an unconfirmed address on a magic sign-in', async () => {
      const code = await requestCode('magic');

      const reply = await post('/auth/magic/confirm', { email: user.email, code });

      expect(reply.body).toMatchObject({ emailConfirmed: true, passwordRemoved: true });
      expectError(await post('/auth/login', user.credentials), 401, 'invalid_credentials');
      expectError(await refreshTokens(user.refreshToken), 401, 'session_expired');
    });

    it('sets the new password and revokes the other sessions on a reset', async () => {
      const credentials = { email: user.email, password: 'a new password' };

      await post('/auth/reset/confirm', { ...credentials, code: await requestCode('reset') });

      expect((await post('/auth/login', credentials)).status).toBe(200);
      expectError(await refreshTokens(user.refreshToken), 401, 'session_expired');
    });

    it("confirms the address only with that account's access token", async () => {
      const code = await getServer().readMailedCode(user.email, 'confirm');
      const otherUser = await signUpUser(getServer());

      expectError(await otherUser.call('POST /auth/email/confirm', { code }), 401, 'invalid_code');
      expect(await user.call('POST /auth/email/confirm', { code })).toEqual({
        status: 200,
        body: { userId: user.userId, email: user.email, emailConfirmed: true },
      });
    });

    it('accepts a repeated confirmation of the address', async () => {
      const code = await getServer().readMailedCode(user.email, 'confirm');
      await user.call('POST /auth/email/confirm', { code });

      expect((await user.call('POST /auth/email/confirm', { code })).status).toBe(200);
    });

    it('reports a deleted account for both of its tokens', async () => {
      expect((await user.call('DELETE /account')).status).toBe(204);

      expectError(await user.call('GET /sync'), 401, 'account_deleted');
      expectError(await refreshTokens(user.refreshToken), 401, 'account_deleted');
    });
  });
}
