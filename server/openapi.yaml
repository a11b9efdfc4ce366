openapi: 3.1.0
info:
  title: Tendling API
  version: 1.0.0
paths:
  /health:
    get:
      operationId: healthRetrieve
      description: Opts a view out of authentication, so that an expired token does
        not cause a 401.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: Unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - fieldErrors
      - message
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
