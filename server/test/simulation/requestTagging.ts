import { AsyncLocalStorage } from 'node:async_hooks';
import pg from 'pg';
import { SessionClient } from '../../src/database/connection.ts';

/** Makes each transaction of a signed-in request to `app` begin with the checker's `begin_request`. */
export function tagTransactions(app) {
  const requestStorage = new AsyncLocalStorage();
  app.addHook('preHandler', (request, _reply, done) => requestStorage.run(request, done));

  SessionClient.prototype.query = function (statement, ...otherParameters) {
    const request = requestStorage.getStore();
    if (statement.text === 'begin' && request?.user) {
      const { user, method, routeOptions } = request;
      statement = `begin; select begin_request('${user.id}', '${method} ${routeOptions.url}')`;
    }
    return pg.Client.prototype.query.call(this, statement, ...otherParameters);
  };
}
