import { fastify, type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

/** Instruments `app`, and returns a separate server for `GET /metrics`. */
export function createMetricsServer(app: FastifyInstance): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  const socketCount = new Gauge({
    name: 'live_sockets',
    help: 'Open WebSocket connections',
    registers: [registry],
  });
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time from the request headers to the end of the response',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', (request, reply, done) => {
    // The route pattern, because a URL holds ids and queries, and each would add a time series.
    const route = request.routeOptions.url ?? 'unmatched';
    requestDuration.observe(
      { method: request.method, route, status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    done();
  });

  const metricsServer = fastify();
  metricsServer.get('/metrics', (_request, reply) => {
    socketCount.set(app.websocketServer.clients.size);
    reply.type(registry.contentType);
    return registry.metrics();
  });
  return metricsServer;
}
