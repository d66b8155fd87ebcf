const CODE_PATTERN = /^[0-9A-Z]{4}(-[0-9A-Z]{4}){2}$/;

function renderLink() {
  const fragment = new URLSearchParams(location.hash.slice(1));
  const code = fragment.get('code') ?? '';
  const query = new URLSearchParams({ email: fragment.get('email') ?? '', code });
  const target = new Map([
    ['magic', { heading: 'Sign in', path: `auth/magic?${query}` }],
    ['reset', { heading: 'Reset your password', path: `auth/reset?${query}` }],
    ['confirm', { heading: 'Confirm your address', path: `confirm-email?code=${code}` }],
  ]).get(fragment.get('purpose'));
  const isValid = target !== undefined && CODE_PATTERN.test(code);

  document.getElementById('valid-link').hidden = !isValid;
  document.getElementById('invalid-link').hidden = isValid;
  if (isValid) {
    document.getElementById('heading').textContent = target.heading;
    document.getElementById('code').textContent = code;
    document.getElementById('app-link').href = `shoredays://${target.path}`;
  }
}

renderLink();
addEventListener('hashchange', renderLink);
