import { HttpError, createAccounts } from "./accounts";
import { createFakeChat } from "./chat";

export { HttpError };

export const FAKE_API_URL = "http://api.fretless.test";

function createJsonResponse(status, body) {
  return new Response(body === undefined ? null : JSON.stringify(body), { status });
}

/** Returns the `{name}` values of `path` if it matches `template`, otherwise null. */
function matchPath(template, path) {
  const match = path.match(`^${template.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`);
  return match && { ...match.groups };
}

function getListItem(item) {
  const { body_md, captions, questions, results, ...summary } = item;
  return item.type === "strategy" ? item : summary;
}

/**
 * The API in memory, for Jest: pass `server.fetch` to `createServices`. It has the auth, sync and content routes, and the
 * contract suite holds it to the Go server's behaviour. Controls:
 * - `content.items` and `content.questTemplates`: what the content routes serve. `requests`: every request received.
 * - `chat`: the chat socket and its controls, described in chat.js.
 * - `setRoute("PUT /account/password", handler)` adds or replaces a route. The handler receives `{body, params, token}`,
 *   returns the response body (nothing for 204) or a Response, and can throw an HttpError.
 * - `addAccount({email, password, ...profileFields})`, `getCode(email)`, `revokeSessions(email)`, `listRows(email, table)`.
 */
export function createFakeServer({ contentItems = [], questTemplates = [], getTime = () => Date.now() } = {}) {
  const accounts = createAccounts({ getTime });
  const chat = createFakeChat({ accounts, getTime });
  const content = { items: contentItems, questTemplates };
  const requests = [];
  const createList = (items) => ({ version: items.map(({ id, version }) => version ?? id).join(), items });

  const routes = {
    "POST /auth/register": ({ body }) => createJsonResponse(202, accounts.register(body)),
    "POST /auth/code": ({ body }) => createJsonResponse(202, accounts.sendCode(body)),
    "POST /auth/login": ({ body }) => accounts.logIn(body),
    "POST /auth/logout": ({ token }) => accounts.logOut(token),
    "DELETE /account": ({ token }) => accounts.deleteAccount(accounts.authenticate(token)),
    "POST /sync": ({ body, token }) => {
      const { rows } = accounts.authenticate(token);
      if (rows.listRows("profiles")[0].role !== "member") throw new HttpError(403, "forbidden");
      return rows.sync(body);
    },
    "GET /content-items": () => createList(content.items.map(getListItem)),
    "GET /content-items/{id}": ({ params }) => {
      const item = content.items.find(({ id }) => id === params.id);
      if (!item) throw new HttpError(404, "not_found");
      return item;
    },
    "GET /service": chat.getService,
    "GET /quest-templates": () => createList(content.questTemplates),
  };

  function routeRequest({ method, path, body, token }) {
    for (const [template, handler] of Object.entries(routes)) {
      const params = matchPath(template, `${method} ${path}`);
      if (params) return handler({ body, params, token });
    }
    throw new HttpError(404, "not_found");
  }

  async function fetch(request) {
    const text = await request.text();
    const call = {
      method: request.method,
      path: new URL(request.url).pathname,
      body: text ? JSON.parse(text) : undefined,
      token: request.headers.get("Authorization")?.replace("Bearer ", ""),
    };
    requests.push(call);
    try {
      const result = await routeRequest(call);
      return result instanceof Response ? result : createJsonResponse(result === undefined ? 204 : 200, result);
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      return createJsonResponse(error.status, { error: { code: error.code, message: error.code, field: error.field } });
    }
  }

  return {
    fetch,
    chat,
    content,
    requests,
    addAccount: accounts.addAccount,
    getAccount: accounts.getAccount,
    getCode: (email) => accounts.getAccount(email).code,
    listRows: (email, table) => accounts.getAccount(email).rows.listRows(table),
    revokeSessions: (email) => accounts.revokeSessions(({ account }) => account === accounts.getAccount(email)),

    setRoute(template, handler) {
      routes[template] = handler;
    },
  };
}
