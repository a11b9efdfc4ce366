// Checks the stand-in's responses against the real server's OpenAPI file.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020';
import { parse } from 'yaml';

const document = parse(readFileSync(path.join(__dirname, '../../server/openapi.yaml'), 'utf8'));
const ajv = addFormats(new Ajv({ strict: false })).addSchema(document, 'openapi');

const findPathTemplate = (requestPath) =>
  requestPath in document.paths
    ? requestPath
    : Object.keys(document.paths).find((template) =>
        new RegExp(`^${template.replace(/{\w+}/g, '[^/]+')}$`).test(requestPath),
      );

const escapePointerSegment = (segment) => encodeURIComponent(segment.replaceAll('/', '~1'));

/** Returns how the JSON response of a recorded request differs from the contract, or null. */
export const findContractViolation = ({ method, path: requestPath, response }) => {
  if (!response) return null;
  const label = `${method} ${requestPath} ${response.status}`;
  const template = findPathTemplate(requestPath);
  const responses = document.paths[template]?.[method.toLowerCase()]?.responses ?? {};
  const status = String(response.status);
  const statusKey = [status, `${status[0]}XX`].find((key) => responses[key]?.content);
  if (!statusKey) return `${label}: not in openapi.yaml`;

  const pointer = ['paths', template, method.toLowerCase(), 'responses', statusKey]
    .concat('content', 'application/json', 'schema')
    .map(escapePointerSegment)
    .join('/');
  const validateBody = ajv.getSchema(`openapi#/${pointer}`);
  if (validateBody(JSON.parse(response.text))) return null;
  return `${label}: ${ajv.errorsText(validateBody.errors)}`;
};
