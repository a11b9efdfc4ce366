// A stand-in for the backend, with in-memory tables. It reimplements no server rule.
import { once } from 'node:events';

import express from 'express';

import { sendError, sendNotFound } from './responses';
import { addRoutes } from './routes';

/**
 * Starts the server on a free loopback port. In the fault functions, `prefix` selects requests by
 * the start of "METHOD /path", such as "POST /orders". The default selects every request.
 */
export const startApiServer = async () => {
  const tables = {};
  const requests = [];
  let faults = [];

  const recordRequest = (request, response, next) => {
    const { method, path, query, body, headers } = request;
    const record = { method, path, query: { ...query }, body, headers };
    requests.push(record);
    response.on('close', () => {
      record.isAborted = !response.writableEnded;
    });
    const sendJson = response.json.bind(response);
    response.json = (responseBody) => {
      record.response = { status: response.statusCode, text: JSON.stringify(responseBody) };
      return sendJson(responseBody);
    };
    next();
  };

  const applyFault = (request, response, next) => {
    const requestLine = `${request.method} ${request.path}`;
    const fault = faults.findLast(({ prefix }) => requestLine.startsWith(prefix));
    return fault ? fault.handleRequest(request, response, next) : next();
  };

  const addFault = (prefix, handleRequest) => faults.push({ prefix: prefix ?? '', handleRequest });

  const app = express().use(express.json(), recordRequest, applyFault);
  addRoutes(app, tables);
  app.use((request, response) => sendNotFound(response));
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    tables,
    listRequests: (prefix = '') =>
      requests.filter(({ method, path }) => `${method} ${path}`.startsWith(prefix)),
    delayRequests: (delayMs, prefix) =>
      addFault(prefix, (request, response, next) => {
        const timer = setTimeout(next, delayMs);
        response.on('close', () => clearTimeout(timer));
      }),
    /** Never responds. */
    stallRequests: (prefix) => addFault(prefix, () => {}),
    failRequests: (prefix) => addFault(prefix, (request, response) => response.sendStatus(500)),
    /** `error` is `{ status, message, code, fieldErrors }`. */
    refuseRequests: (error, prefix) =>
      addFault(prefix, (request, response) => sendError(response, error)),
    dropRequests: (prefix) => addFault(prefix, (request) => request.socket.destroy()),
    clearFaults: () => {
      faults = [];
    },
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
};
