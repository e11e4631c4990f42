export const TEST_CODE = '123456';

export interface Session {
  token: string;
  id: string;
  phone: string;
  user: Record<string, unknown>;
}

let phoneCount = 0;

function generatePhone() {
  phoneCount += 1;
  return `+90532${String(phoneCount).padStart(7, '0')}`;
}

export function createApi(baseUrl: string) {
  /** Resolves to the JSON body, and rejects unless the status is 2xx. */
  async function request(
    method: string,
    path: string,
    { user, body }: { user?: { token: string }; body?: unknown } = {},
  ) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: { 'Content-Type': 'application/json', ...(user && { Authorization: `Bearer ${user.token}` }) },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  }

  async function verifyPhone(phone: string, action: string, user?: Session) {
    await request('POST', '/auth/code', { user, body: { phone, action } });
    return request('POST', '/auth/verify', { user, body: { phone, action, code: TEST_CODE } });
  }

  async function signIn(phone: string): Promise<Session> {
    const { token, user } = await verifyPhone(phone, 'sign_in');
    return { token, user, id: user.id, phone };
  }

  async function signUp(role: string, fullName: string, phone = generatePhone()): Promise<Session> {
    const { token, user } = await request('POST', '/users', {
      user: await verifyPhone(phone, 'sign_in'),
      body: { role, fullName, termsAccepted: true, noticeAcknowledged: true },
    });
    return { token, user, id: user.id, phone };
  }

  return {
    baseUrl,
    request,
    signIn,
    signUpClient: (fullName = 'Deniz Yılmaz', phone?: string) => signUp('client', fullName, phone),
    signUpDietitian: (fullName = 'Elif Aydın', phone?: string) => signUp('dietitian', fullName, phone),
    verifyAction: (user: Session, action: string) => verifyPhone(user.phone, action, user),
    setClock: (now: string) => request('PUT', '/dev/clock', { body: { now } }),
    runJobs: () => request('POST', '/dev/jobs/run'),
    getMessages: () => request('GET', '/dev/messages'),
  };
}

export type Api = ReturnType<typeof createApi>;
