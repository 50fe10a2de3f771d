import testLogins from '../../dev/test-logins.json' with {type: 'json'};

export function getTestLogin(role) {
  return testLogins.find(login => login.role === role);
}

/** Signs in through the API. */
export async function getAuthorizationHeaders(request, {email, password}) {
  const response = await request.post('/api/auth/sign-in', {data: {email, password}, failOnStatusCode: true});
  return {Authorization: `Bearer ${(await response.json()).token}`};
}
