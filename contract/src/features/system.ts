import { object, string } from 'yup';
import { defineEndpoint } from '../core/endpoint';

export const systemEndpoints = {
  getHealth: defineEndpoint({
    method: 'GET',
    path: '/health',
    summary: 'Report whether the server reaches its database',
    access: 'guest',
    response: object({ status: string().required() }),
  }),
  getOpenApi: defineEndpoint({
    method: 'GET',
    path: '/openapi.json',
    summary: 'Get this OpenAPI document',
    access: 'guest',
    responseType: 'application/json',
  }),
};
