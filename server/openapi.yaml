openapi: 3.1.0
info:
  title: Tendling API
  version: 1.0.0
paths:
  /articles:
    get:
      operationId: articlesList
      description: Opts a view out of authentication, so that an expired token does
        not cause a 401.
      parameters:
      - in: query
        name: conditionId
        schema:
          type: string
          minLength: 1
          maxLength: 80
          pattern: ^[-a-zA-Z0-9_]+$
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 1000
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 200
      - in: query
        name: tag
        schema:
          enum:
          - illness
          - sleep
          - feeding
          - safety
          - research
          - medicine
          - daily_care
          - development
          - caregiver
          type: string
          minLength: 1
      tags:
      - articles
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedArticleSummaryList'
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
  /articles/{id}:
    get:
      operationId: articlesRetrieve
      description: Opts a view out of authentication, so that an expired token does
        not cause a 401.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        description: A unique value identifying this article.
        required: true
      tags:
      - articles
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Article'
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
  /auth/change-password:
    post:
      operationId: authChangePasswordCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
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
  /auth/delete-account:
    post:
      operationId: authDeleteAccountCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountDeletionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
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
  /auth/request-password-reset:
    post:
      operationId: authRequestPasswordResetCreate
      description: Opts a view out of authentication, so that an expired token does
        not cause a 401.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResetCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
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
  /auth/reset-password:
    post:
      operationId: authResetPasswordCreate
      description: Opts a view out of authentication, so that an expired token does
        not cause a 401.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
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
  /auth/sign-in:
    post:
      operationId: authSignInCreate
      description: Opts a view out of authentication, so that an expired token does
        not cause a 401.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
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
  /auth/sign-out:
    post:
      operationId: authSignOutCreate
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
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
  /auth/sign-up:
    post:
      operationId: authSignUpCreate
      description: Opts a view out of authentication, so that an expired token does
        not cause a 401.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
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
  /babies:
    get:
      operationId: babiesList
      parameters:
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 1000
      tags:
      - babies
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBabyProfileList'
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
    post:
      operationId: babiesCreate
      tags:
      - babies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewBabyProfileRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BabyProfile'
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
  /babies/{babyId}/invitations:
    get:
      operationId: babiesInvitationsList
      parameters:
      - in: path
        name: babyId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - babies
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Invitation'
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
    post:
      operationId: babiesInvitationsCreate
      parameters:
      - in: path
        name: babyId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - babies
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewInvitation'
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
  /babies/{babyId}/invitations/{id}:
    delete:
      operationId: babiesInvitationsDestroy
      parameters:
      - in: path
        name: babyId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - babies
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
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
  /babies/{babyId}/members:
    get:
      operationId: babiesMembersList
      parameters:
      - in: path
        name: babyId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - babies
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/BabyMember'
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
  /babies/{babyId}/members/{id}:
    delete:
      operationId: babiesMembersDestroy
      parameters:
      - in: path
        name: babyId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - babies
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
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
  /babies/{id}:
    get:
      operationId: babiesRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - babies
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BabyProfile'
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
    patch:
      operationId: babiesPartialUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - babies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedBabyProfileRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BabyProfile'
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
    delete:
      operationId: babiesDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - babies
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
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
  /conditions:
    get:
      operationId: conditionsList
      description: Opts a view out of authentication, so that an expired token does
        not cause a 401.
      parameters:
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 1000
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 200
      tags:
      - conditions
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedConditionSummaryList'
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
  /conditions/{id}:
    get:
      operationId: conditionsRetrieve
      description: Opts a view out of authentication, so that an expired token does
        not cause a 401.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        description: A unique value identifying this condition.
        required: true
      tags:
      - conditions
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Condition'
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
  /discounts:
    get:
      operationId: discountsList
      description: List the offers of the chains with a pharmacy within the radius,
        cheapest first.
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      - in: query
        name: page
        schema:
          type: integer
          maximum: 1000
          minimum: 1
          default: 1
      - in: query
        name: quantity
        schema:
          type: integer
          maximum: 10000
          minimum: 1
        required: true
      - in: query
        name: radiusKm
        schema:
          type: integer
          maximum: 25600
          minimum: 1
          default: 25
      - in: query
        name: rxcui
        schema:
          type: string
          minLength: 1
          pattern: ^[0-9]{1,10}$
        required: true
      - in: query
        name: strength
        schema:
          type: string
          minLength: 1
          maxLength: 100
        required: true
      tags:
      - discounts
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DiscountOfferPage'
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
  /discounts/options:
    get:
      operationId: discountsOptionsList
      description: List the strengths and quantities of a drug that have offers.
      parameters:
      - in: query
        name: rxcui
        schema:
          type: string
          minLength: 1
          pattern: ^[0-9]{1,10}$
        required: true
      tags:
      - discounts
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DiscountOption'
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
  /dose-events:
    get:
      operationId: doseEventsList
      description: '`from` and `to` are inclusive dates in the baby''s time zone.'
      parameters:
      - in: query
        name: babyId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: from
        schema:
          type: string
          format: date
        required: true
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 1000
      - in: query
        name: to
        schema:
          type: string
          format: date
        required: true
      tags:
      - dose-events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDoseEventList'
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
  /dose-records:
    get:
      operationId: doseRecordsList
      description: The records scheduled for, or acted on during, the inclusive dates
        `from` and `to`.
      parameters:
      - in: query
        name: babyId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: from
        schema:
          type: string
          format: date
        required: true
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 1000
      - in: query
        name: to
        schema:
          type: string
          format: date
        required: true
      tags:
      - dose-records
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDoseRecordList'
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
    post:
      operationId: doseRecordsCreate
      description: A repeated `id` changes nothing, even after an undo, and has status
        200.
      tags:
      - dose-records
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewDoseRecordRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DoseRecord'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DoseRecord'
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
  /dose-records/{id}:
    delete:
      operationId: doseRecordsDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dose-records
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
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
  /drugs:
    get:
      operationId: drugsList
      description: Opts a view out of authentication, so that an expired token does
        not cause a 401.
      parameters:
      - in: query
        name: collection
        schema:
          enum:
          - all
          - common
          - unsafe
          type: string
          default: all
          minLength: 1
        description: The drugs to list when q is empty.
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 1000
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 200
      tags:
      - drugs
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDrugRowList'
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
  /drugs/{rxcui}:
    get:
      operationId: drugsRetrieve
      description: Opts a view out of authentication, so that an expired token does
        not cause a 401.
      parameters:
      - in: path
        name: rxcui
        schema:
          type: string
          pattern: ^[0-9]{1,10}$
        required: true
      tags:
      - drugs
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Drug'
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
  /emergency-rooms:
    get:
      operationId: emergencyRoomsList
      description: List the nearest hospitals whose emergency room takes babies, at
        any distance.
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      tags:
      - emergency-rooms
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/NearbyPlace'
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
  /health-log-entries:
    get:
      operationId: healthLogEntriesList
      description: The baby's entries of the last 31 days, oldest first.
      parameters:
      - in: query
        name: babyId
        schema:
          type: string
          format: uuid
        required: true
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 1000
      tags:
      - health-log-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedHealthLogEntryList'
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
    post:
      operationId: healthLogEntriesCreate
      description: A repeated `id` changes nothing, even after a deletion, and has
        status 200.
      tags:
      - health-log-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewHealthLogEntryRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HealthLogEntry'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HealthLogEntry'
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
  /health-log-entries/{id}:
    delete:
      operationId: healthLogEntriesDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - health-log-entries
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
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
  /health-log-entries/{id}/restore:
    post:
      operationId: healthLogEntriesRestoreCreate
      description: Undo the entry's deletion.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - health-log-entries
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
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
  /interactions:
    post:
      operationId: interactionsCreate
      description: Opts a view out of authentication, so that an expired token does
        not cause a 401.
      tags:
      - interactions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InteractionCheckRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Interaction'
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
  /invitations/accept:
    post:
      operationId: invitationsAcceptCreate
      tags:
      - invitations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationCodeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BabyProfile'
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
  /locations:
    get:
      operationId: locationsRetrieve
      description: Resolve a typed zip code, city or state.
      parameters:
      - in: query
        name: q
        schema:
          type: string
          minLength: 1
          maxLength: 200
        required: true
      tags:
      - locations
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LocationResolution'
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
  /me:
    get:
      operationId: meRetrieve
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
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
    patch:
      operationId: mePartialUpdate
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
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
  /medications:
    get:
      operationId: medicationsList
      parameters:
      - in: query
        name: babyId
        schema:
          type: string
          format: uuid
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 1000
      tags:
      - medications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMedicationList'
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
    post:
      operationId: medicationsCreate
      description: A repeated `id` returns the existing medication unchanged, with
        status 200.
      tags:
      - medications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMedicationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Medication'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Medication'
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
  /medications/{id}:
    get:
      operationId: medicationsRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - medications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Medication'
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
    patch:
      operationId: medicationsPartialUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - medications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMedicationChangeRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Medication'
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
    delete:
      operationId: medicationsDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - medications
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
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
  /medications/{id}/history:
    get:
      operationId: medicationsHistoryList
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 1000
      tags:
      - medications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDoseHistoryEntryList'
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
  /medications/{id}/photo:
    get:
      operationId: medicationsPhotoRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - medications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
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
    put:
      operationId: medicationsPhotoUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - medications
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PillPhotoRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Medication'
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
    delete:
      operationId: medicationsPhotoDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - medications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Medication'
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
  /orders:
    get:
      operationId: ordersList
      parameters:
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 1000
      tags:
      - orders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOrderList'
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
    post:
      operationId: ordersCreate
      description: Reserve the stock and start a payment. A repeated id returns the
        same order.
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CheckoutRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlacedOrder'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlacedOrder'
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
  /orders/{id}:
    get:
      operationId: ordersRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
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
  /orders/{id}/abandon:
    post:
      operationId: ordersAbandonCreate
      description: Like confirm, but cancel the order if it is unpaid. A paid order
        stays paid.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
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
  /orders/{id}/cancel:
    post:
      operationId: ordersCancelCreate
      description: Cancel an order that has not shipped, and refund it if it was paid.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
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
  /orders/{id}/confirm:
    post:
      operationId: ordersConfirmCreate
      description: Update the order from the gateway's record of its payment.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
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
  /places:
    get:
      operationId: placesList
      description: List the places around a position or a typed location, nearest
        first.
      parameters:
      - in: query
        name: kind
        schema:
          enum:
          - doctor
          - hospital
          - pharmacy
          type: string
          minLength: 1
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: page
        schema:
          type: integer
          maximum: 1000
          minimum: 1
          default: 1
      - in: query
        name: q
        schema:
          type: string
          minLength: 1
          maxLength: 200
      - in: query
        name: radiusKm
        schema:
          type: integer
          maximum: 25600
          minimum: 1
          default: 25
      - in: query
        name: specialty
        schema:
          enum:
          - pediatrician
          - family_medicine
          - urgent_care
          - pediatric_allergy
          - pediatric_cardiology
          - pediatric_dentistry
          - pediatric_dermatology
          - pediatric_development
          - pediatric_endocrinology
          - pediatric_ent
          - pediatric_gastroenterology
          - pediatric_hematology
          - pediatric_infectious_disease
          - pediatric_nephrology
          - pediatric_neurology
          - pediatric_ophthalmology
          - pediatric_orthopedics
          - pediatric_pulmonology
          - pediatric_surgery
          - pediatric_urology
          type: string
          minLength: 1
      tags:
      - places
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlacePage'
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
  /places/{placeId}:
    get:
      operationId: placesRetrieve
      description: Return a doctor, hospital or pharmacy.
      parameters:
      - in: path
        name: placeId
        schema:
          type: string
          pattern: ^[-\w]+$
        required: true
      tags:
      - places
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Place'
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
  /product-categories:
    get:
      operationId: productCategoriesList
      description: Opts a view out of authentication, so that an expired token does
        not cause a 401.
      tags:
      - product-categories
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ProductCategory'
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
  /product-variants:
    get:
      operationId: productVariantsList
      description: Return current prices and stock. A variant that is no longer sold
        is omitted.
      parameters:
      - in: query
        name: id
        schema:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 30
          minItems: 1
        required: true
      tags:
      - product-variants
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/VariantAvailability'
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
  /products:
    get:
      operationId: productsList
      description: Opts a view out of authentication, so that an expired token does
        not cause a 401.
      parameters:
      - in: query
        name: categoryId
        schema:
          type: string
          default: ''
          maxLength: 50
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 1000
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 200
      tags:
      - products
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProductList'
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
  /products/{id}:
    get:
      operationId: productsRetrieve
      description: Opts a view out of authentication, so that an expired token does
        not cause a 401.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - products
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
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
  /saved-items:
    get:
      operationId: savedItemsList
      parameters:
      - name: page
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 1000
      tags:
      - saved-items
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSavedItemList'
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
    post:
      operationId: savedItemsCreate
      tags:
      - saved-items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewSavedItemRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedItem'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedItem'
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
  /saved-items/{id}:
    get:
      operationId: savedItemsRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-items
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedItem'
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
    delete:
      operationId: savedItemsDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-items
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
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
  /symptom-checks:
    post:
      operationId: symptomChecksCreate
      description: Opts a view out of authentication, so that an expired token does
        not cause a 401.
      tags:
      - symptom-checks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SymptomSelectionRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SymptomCheck'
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
  /symptoms:
    get:
      operationId: symptomsList
      description: Opts a view out of authentication, so that an expired token does
        not cause a 401.
      parameters:
      - in: query
        name: ageBand
        schema:
          enum:
          - 0-3m
          - 3-12m
          - 1-3y
          type: string
          minLength: 1
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 200
      tags:
      - symptoms
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Symptom'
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
    AccountDeletionRequest:
      type: object
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - password
    AgeBandCare:
      type: object
      properties:
        ageBand:
          enum:
          - 0-3m
          - 3-12m
          - 1-3y
          type: string
        careLevel:
          enum:
          - self_care
          - see_doctor
          - emergency
          type: string
        urgency:
          enum:
          - within_days
          - within_24_hours
          - now
          - null
          type:
          - string
          - 'null'
      required:
      - ageBand
      - careLevel
      - urgency
    AgeLimit:
      type: object
      properties:
        underMonths:
          type:
          - integer
          - 'null'
          description: Null for every age.
        level:
          enum:
          - do_not_give
          - ask_doctor
          type: string
        message:
          type: string
      required:
      - level
      - message
      - underMonths
    Article:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        summary:
          type: string
        cover:
          enum:
          - ball
          - bandage
          - battery
          - bib
          - blocks
          - book
          - bottle
          - bowl
          - car
          - checklist
          - clock
          - crib
          - cup
          - diaper
          - drop
          - dropper
          - duck
          - ear
          - grapes
          - heart
          - humidifier
          - lotion
          - lungs
          - moon
          - mug
          - pacifier
          - peanut
          - potty
          - sun
          - syringe
          - thermometer
          - tissues
          - tooth
          - vegetables
          - vials
          type: string
        tags:
          type: array
          items:
            enum:
            - illness
            - sleep
            - feeding
            - safety
            - research
            - medicine
            - daily_care
            - development
            - caregiver
            type: string
        readingMinutes:
          type: integer
        body:
          type: string
        conditions:
          type: array
          items:
            $ref: '#/components/schemas/ConditionTitle'
        sources:
          type: array
          items:
            $ref: '#/components/schemas/Source'
        reviewedBy:
          type: string
        reviewedAt:
          type:
          - string
          - 'null'
          format: date
      required:
      - body
      - conditions
      - cover
      - id
      - readingMinutes
      - reviewedAt
      - reviewedBy
      - sources
      - summary
      - tags
      - title
    ArticleSummary:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        summary:
          type: string
        cover:
          enum:
          - ball
          - bandage
          - battery
          - bib
          - blocks
          - book
          - bottle
          - bowl
          - car
          - checklist
          - clock
          - crib
          - cup
          - diaper
          - drop
          - dropper
          - duck
          - ear
          - grapes
          - heart
          - humidifier
          - lotion
          - lungs
          - moon
          - mug
          - pacifier
          - peanut
          - potty
          - sun
          - syringe
          - thermometer
          - tissues
          - tooth
          - vegetables
          - vials
          type: string
        tags:
          type: array
          items:
            enum:
            - illness
            - sleep
            - feeding
            - safety
            - research
            - medicine
            - daily_care
            - development
            - caregiver
            type: string
        readingMinutes:
          type: integer
      required:
      - cover
      - id
      - readingMinutes
      - summary
      - tags
      - title
    BabyMember:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        joinedAt:
          type: string
          format: date-time
        isOwner:
          type: boolean
          readOnly: true
        isCurrentUser:
          type: boolean
          readOnly: true
      required:
      - displayName
      - id
      - isCurrentUser
      - isOwner
      - joinedAt
    BabyProfile:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        userId:
          type: string
          format: uuid
          readOnly: true
        nickname:
          type: string
          maxLength: 30
        birthDate:
          type: string
          format: date
        weightKg:
          type:
          - number
          - 'null'
          format: double
          maximum: 40
          minimum: 0.3
        timeZone:
          type: string
          description: An IANA time zone name.
          maxLength: 64
        isOwner:
          type: boolean
          readOnly: true
        isShared:
          type: boolean
          readOnly: true
      required:
      - birthDate
      - id
      - isOwner
      - isShared
      - nickname
      - timeZone
      - userId
    CartLineRequest:
      type: object
      properties:
        variantId:
          type: string
          format: uuid
        qty:
          type: integer
          maximum: 10
          minimum: 1
      required:
      - qty
      - variantId
    CheckoutRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        lines:
          type: array
          items:
            $ref: '#/components/schemas/CartLineRequest'
          maxItems: 30
          minItems: 1
        shipTo:
          $ref: '#/components/schemas/ShippingAddressRequest'
        expectedTotalCents:
          type: integer
          minimum: 0
          description: The total that the caregiver saw. Any other total is a 409.
      required:
      - expectedTotalCents
      - id
      - lines
      - shipTo
    Condition:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        icdCode:
          type: string
        summary:
          type: string
        careLevel:
          enum:
          - self_care
          - see_doctor
          - emergency
          type: string
        synonyms:
          type: array
          items:
            type: string
        causes:
          type: string
        treatments:
          type: string
        whenToCall:
          type: string
        emergencySigns:
          type: string
        specialty:
          enum:
          - pediatrician
          - family_medicine
          - urgent_care
          - pediatric_allergy
          - pediatric_cardiology
          - pediatric_dentistry
          - pediatric_dermatology
          - pediatric_development
          - pediatric_endocrinology
          - pediatric_ent
          - pediatric_gastroenterology
          - pediatric_hematology
          - pediatric_infectious_disease
          - pediatric_nephrology
          - pediatric_neurology
          - pediatric_ophthalmology
          - pediatric_orthopedics
          - pediatric_pulmonology
          - pediatric_surgery
          - pediatric_urology
          type: string
        careByAgeBand:
          type: array
          items:
            $ref: '#/components/schemas/AgeBandCare'
          readOnly: true
        symptomIds:
          type: array
          items:
            type: string
          readOnly: true
        characteristicSymptoms:
          type: array
          items:
            $ref: '#/components/schemas/RelatedSymptom'
        generalSymptoms:
          type: array
          items:
            $ref: '#/components/schemas/RelatedSymptom'
        sources:
          type: array
          items:
            $ref: '#/components/schemas/Source'
        reviewedBy:
          type: string
        reviewedAt:
          type:
          - string
          - 'null'
          format: date
        relatedDrugs:
          type: array
          items:
            $ref: '#/components/schemas/RelatedDrug'
      required:
      - careByAgeBand
      - careLevel
      - causes
      - characteristicSymptoms
      - emergencySigns
      - generalSymptoms
      - icdCode
      - id
      - relatedDrugs
      - reviewedAt
      - reviewedBy
      - sources
      - specialty
      - summary
      - symptomIds
      - synonyms
      - title
      - treatments
      - whenToCall
    ConditionMatch:
      type: object
      properties:
        conditionId:
          type: string
        title:
          type: string
        icdCode:
          type: string
        score:
          type: number
          format: double
        careLevel:
          enum:
          - self_care
          - see_doctor
          - emergency
          type: string
        urgency:
          enum:
          - within_days
          - within_24_hours
          - now
          - null
          type:
          - string
          - 'null'
        matchedSymptomIds:
          type: array
          items:
            type: string
      required:
      - careLevel
      - conditionId
      - icdCode
      - matchedSymptomIds
      - score
      - title
      - urgency
    ConditionSummary:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        icdCode:
          type: string
        summary:
          type: string
        careLevel:
          enum:
          - self_care
          - see_doctor
          - emergency
          type: string
      required:
      - careLevel
      - icdCode
      - id
      - summary
      - title
    ConditionTitle:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
      required:
      - id
      - title
    DiscountOffer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        rxcui:
          type: string
        strength:
          type: string
        quantity:
          type: integer
        unit:
          type: string
        pharmacyChain:
          type: string
        price:
          type: number
          format: double
          exclusiveMaximum: 100000
          exclusiveMinimum: -100000
        bin:
          type: string
        pcn:
          type: string
        group:
          type: string
        memberId:
          type: string
        validUntil:
          type: string
          format: date
        pharmacy:
          allOf:
          - $ref: '#/components/schemas/NearbyPlace'
          description: The chain's nearest branch.
      required:
      - bin
      - group
      - id
      - memberId
      - pcn
      - pharmacy
      - pharmacyChain
      - price
      - quantity
      - rxcui
      - strength
      - unit
      - validUntil
    DiscountOfferPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DiscountOffer'
        next:
          type:
          - string
          - 'null'
        widerRadiusKm:
          type:
          - integer
          - 'null'
          description: A radiusKm that finds more offers.
      required:
      - next
      - results
      - widerRadiusKm
    DiscountOption:
      type: object
      properties:
        strength:
          type: string
        quantity:
          type: integer
        unit:
          type: string
      required:
      - quantity
      - strength
      - unit
    DoseEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        medicationId:
          type: string
          format: uuid
        scheduledAt:
          type: string
          format: date-time
        status:
          enum:
          - pending
          - taken
          - skipped
          - missed
          type: string
        actedAt:
          type:
          - string
          - 'null'
          format: date-time
        doseAmount:
          type: number
          format: double
        doseUnit:
          enum:
          - ml
          - mg
          - drops
          - tablet
          type: string
      required:
      - actedAt
      - doseAmount
      - doseUnit
      - id
      - medicationId
      - scheduledAt
      - status
    DoseHistoryEntry:
      type: object
      description: A record, or an event whose status is missed.
      properties:
        id:
          type: string
          format: uuid
        medicationId:
          type: string
          format: uuid
        scheduledAt:
          type:
          - string
          - 'null'
          format: date-time
        status:
          enum:
          - pending
          - taken
          - skipped
          - missed
          type: string
        actedAt:
          type:
          - string
          - 'null'
          format: date-time
        doseAmount:
          type: number
          format: double
        doseUnit:
          enum:
          - ml
          - mg
          - drops
          - tablet
          type: string
        recordedBy:
          oneOf:
          - $ref: '#/components/schemas/DoseRecorder'
          - type: 'null'
      required:
      - actedAt
      - doseAmount
      - doseUnit
      - id
      - medicationId
      - recordedBy
      - scheduledAt
      - status
    DoseRecord:
      type: object
      description: What a caregiver did. `recordedBy` is null after the recorder's
        account is deleted.
      properties:
        id:
          type: string
          format: uuid
        medicationId:
          type: string
          format: uuid
        scheduledAt:
          type:
          - string
          - 'null'
          format: date-time
        status:
          enum:
          - taken
          - skipped
          type: string
        actedAt:
          type: string
          format: date-time
        doseAmount:
          type: number
          format: double
        doseUnit:
          enum:
          - ml
          - mg
          - drops
          - tablet
          type: string
        recordedBy:
          oneOf:
          - $ref: '#/components/schemas/DoseRecorder'
          - type: 'null'
      required:
      - actedAt
      - doseAmount
      - doseUnit
      - id
      - medicationId
      - recordedBy
      - scheduledAt
      - status
    DoseRecorder:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
      required:
      - displayName
      - id
    Drug:
      type: object
      properties:
        rxcui:
          type: string
        name:
          type: string
        category:
          type: string
        ingredients:
          type: array
          items:
            type: string
        brandNames:
          type: array
          items:
            type: string
        forms:
          type: array
          items:
            enum:
            - liquid
            - drops
            - tablet
            - chewable
            - capsule
            - powder
            - suppository
            - enema
            - cream
            - ointment
            - gel
            - shampoo
            - patch
            - eye_drops
            - ear_drops
            - nasal
            - inhaled
            - injection
            type: string
        ageLimits:
          type: array
          items:
            $ref: '#/components/schemas/AgeLimit'
        hasInteractionData:
          type: boolean
        ingredientRxcuis:
          type: array
          items:
            type: string
        strengths:
          type: array
          items:
            type: string
        strengthWarning:
          type: string
        minIntervalHours:
          type:
          - integer
          - 'null'
        maxDosesPerDay:
          type:
          - integer
          - 'null'
        maxMgPerKgPerDose:
          type:
          - number
          - 'null'
          format: double
        note:
          type: string
          description: Markdown. Empty for a drug imported from RxNorm.
        pillImageUrl:
          type:
          - string
          - 'null'
          format: uri
        sources:
          type: array
          items:
            $ref: '#/components/schemas/Source'
        relatedConditions:
          type: array
          items:
            $ref: '#/components/schemas/ConditionTitle'
        reviewedBy:
          type: string
        reviewedAt:
          type:
          - string
          - 'null'
          format: date
      required:
      - ageLimits
      - brandNames
      - category
      - forms
      - hasInteractionData
      - ingredientRxcuis
      - ingredients
      - maxDosesPerDay
      - maxMgPerKgPerDose
      - minIntervalHours
      - name
      - note
      - pillImageUrl
      - relatedConditions
      - reviewedAt
      - reviewedBy
      - rxcui
      - sources
      - strengthWarning
      - strengths
    DrugRow:
      type: object
      properties:
        rxcui:
          type: string
        name:
          type: string
        category:
          type: string
        ingredients:
          type: array
          items:
            type: string
        brandNames:
          type: array
          items:
            type: string
        forms:
          type: array
          items:
            enum:
            - liquid
            - drops
            - tablet
            - chewable
            - capsule
            - powder
            - suppository
            - enema
            - cream
            - ointment
            - gel
            - shampoo
            - patch
            - eye_drops
            - ear_drops
            - nasal
            - inhaled
            - injection
            type: string
        ageLimits:
          type: array
          items:
            $ref: '#/components/schemas/AgeLimit'
        hasInteractionData:
          type: boolean
        matchedName:
          type:
          - string
          - 'null'
        isSuggestion:
          type: boolean
          description: The match is inexact, so it must not be selected automatically.
      required:
      - ageLimits
      - brandNames
      - category
      - forms
      - hasInteractionData
      - ingredients
      - isSuggestion
      - matchedName
      - name
      - rxcui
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
    HealthLogEntry:
      type: object
      description: '`recordedBy` is null after the recorder''s account is deleted.'
      properties:
        id:
          type: string
          format: uuid
        babyId:
          type: string
          format: uuid
        observedAt:
          type: string
          format: date-time
        note:
          type: string
        temperature:
          oneOf:
          - $ref: '#/components/schemas/Temperature'
          - type: 'null'
        symptomCheck:
          oneOf:
          - $ref: '#/components/schemas/KeptSymptomCheck'
          - type: 'null'
        recordedBy:
          oneOf:
          - $ref: '#/components/schemas/DoseRecorder'
          - type: 'null'
      required:
      - babyId
      - id
      - note
      - observedAt
      - recordedBy
      - symptomCheck
      - temperature
    Interaction:
      type: object
      properties:
        rxcuiA:
          type: string
        rxcuiB:
          type: string
        nameA:
          type: string
        nameB:
          type: string
        severity:
          enum:
          - major
          - moderate
          - minor
          type: string
        description:
          type: string
        sharedIngredients:
          type: array
          items:
            type: string
      required:
      - description
      - nameA
      - nameB
      - rxcuiA
      - rxcuiB
      - severity
      - sharedIngredients
    InteractionCheckRequest:
      type: object
      properties:
        rxcuis:
          type: array
          items:
            type: string
            minLength: 1
            pattern: ^[0-9]{1,10}$
          maxItems: 10
          minItems: 2
      required:
      - rxcuis
    Invitation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        expiresAt:
          type: string
          format: date-time
      required:
      - expiresAt
      - id
    InvitationCodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 32
      required:
      - code
    KeptSymptomCheck:
      type: object
      properties:
        symptomNames:
          type: array
          items:
            type: string
            maxLength: 80
          maxItems: 8
          minItems: 1
        hasFever:
          type: boolean
        careLevel:
          enum:
          - self_care
          - see_doctor
          - emergency
          type: string
        urgency:
          enum:
          - within_days
          - within_24_hours
          - now
          - null
          type:
          - string
          - 'null'
      required:
      - careLevel
      - hasFever
      - symptomNames
      - urgency
    KeptSymptomCheckRequest:
      type: object
      properties:
        symptomNames:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 80
          maxItems: 8
          minItems: 1
        hasFever:
          type: boolean
        careLevel:
          enum:
          - self_care
          - see_doctor
          - emergency
          type: string
        urgency:
          enum:
          - within_days
          - within_24_hours
          - now
          - null
          type:
          - string
          - 'null'
      required:
      - careLevel
      - hasFever
      - symptomNames
      - urgency
    Location:
      type: object
      properties:
        label:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
      required:
      - label
      - lat
      - lng
    LocationResolution:
      type: object
      properties:
        location:
          oneOf:
          - $ref: '#/components/schemas/Location'
          - type: 'null'
          description: The one location that q means.
        choices:
          type: array
          items:
            $ref: '#/components/schemas/Location'
          description: The cities that an ambiguous q can mean.
      required:
      - choices
      - location
    Medication:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        babyId:
          type: string
          format: uuid
          readOnly: true
        rxcui:
          type:
          - string
          - 'null'
          readOnly: true
        displayName:
          type: string
          readOnly: true
        strength:
          type: string
          readOnly: true
        form:
          enum:
          - liquid
          - drops
          - tablet
          - chewable
          - capsule
          - powder
          - suppository
          - enema
          - cream
          - ointment
          - gel
          - shampoo
          - patch
          - eye_drops
          - ear_drops
          - nasal
          - inhaled
          - injection
          type: string
          readOnly: true
        doseAmount:
          type: number
          format: double
          exclusiveMaximum: 10000
          exclusiveMinimum: -10000
          readOnly: true
        doseUnit:
          enum:
          - ml
          - mg
          - drops
          - tablet
          type: string
          readOnly: true
        instructions:
          type: string
          readOnly: true
        times:
          type: array
          items:
            type: string
            pattern: ^([01]\d|2[0-3]):[0-5]\d$
          readOnly: true
        startDate:
          type: string
          format: date
          readOnly: true
        endDate:
          type:
          - string
          - 'null'
          format: date
          readOnly: true
        active:
          type: boolean
          readOnly: true
        isAsNeeded:
          type: boolean
          readOnly: true
        minIntervalHours:
          type:
          - number
          - 'null'
          format: double
          exclusiveMaximum: 100
          exclusiveMinimum: -100
          readOnly: true
        maxDosesPerDay:
          type:
          - integer
          - 'null'
          readOnly: true
        ingredients:
          type: array
          items:
            $ref: '#/components/schemas/MedicationIngredient'
          readOnly: true
        pillPhotoUri:
          type:
          - string
          - 'null'
          readOnly: true
          description: Needs the bearer token. The URI changes whenever the photo
            does.
      required:
      - active
      - babyId
      - displayName
      - doseAmount
      - doseUnit
      - endDate
      - form
      - id
      - ingredients
      - instructions
      - isAsNeeded
      - maxDosesPerDay
      - minIntervalHours
      - pillPhotoUri
      - rxcui
      - startDate
      - strength
      - times
    MedicationIngredient:
      type: object
      properties:
        rxcui:
          type: string
        name:
          type: string
        minIntervalHours:
          type:
          - integer
          - 'null'
        maxDosesPerDay:
          type:
          - integer
          - 'null'
      required:
      - maxDosesPerDay
      - minIntervalHours
      - name
      - rxcui
    NearbyPlace:
      type: object
      properties:
        placeId:
          type: string
        kind:
          enum:
          - doctor
          - hospital
          - pharmacy
          type: string
        name:
          type: string
        address:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        isApproximate:
          type: boolean
          description: lat and lng are the zip code's center.
        phone:
          type:
          - string
          - 'null'
          readOnly: true
        rating:
          type:
          - number
          - 'null'
          format: double
        specialties:
          type: array
          items:
            enum:
            - pediatrician
            - family_medicine
            - urgent_care
            - pediatric_allergy
            - pediatric_cardiology
            - pediatric_dentistry
            - pediatric_dermatology
            - pediatric_development
            - pediatric_endocrinology
            - pediatric_ent
            - pediatric_gastroenterology
            - pediatric_hematology
            - pediatric_infectious_disease
            - pediatric_nephrology
            - pediatric_neurology
            - pediatric_ophthalmology
            - pediatric_orthopedics
            - pediatric_pulmonology
            - pediatric_surgery
            - pediatric_urology
            type: string
        hasEmergencyRoom:
          type: boolean
        isOpen:
          type:
          - boolean
          - 'null'
          readOnly: true
          description: Null when the hours are unknown.
        distanceKm:
          type: number
          format: double
          readOnly: true
      required:
      - address
      - distanceKm
      - hasEmergencyRoom
      - isApproximate
      - isOpen
      - kind
      - lat
      - lng
      - name
      - phone
      - placeId
      - rating
      - specialties
    NewBabyProfileRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Makes the request safe to repeat.
        nickname:
          type: string
          minLength: 1
          maxLength: 30
        birthDate:
          type: string
          format: date
        weightKg:
          type:
          - number
          - 'null'
          format: double
          maximum: 40
          minimum: 0.3
        timeZone:
          type: string
          minLength: 1
          description: An IANA time zone name.
          maxLength: 64
      required:
      - birthDate
      - nickname
      - timeZone
    NewDoseRecordRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        medicationId:
          type: string
          format: uuid
        scheduledAt:
          type:
          - string
          - 'null'
          format: date-time
        status:
          enum:
          - taken
          - skipped
          type: string
        actedAt:
          type: string
          format: date-time
        doseAmount:
          type: number
          format: double
          minimum: 0.001
          exclusiveMaximum: 10000
          description: Defaults to the scheduled amount.
        doseUnit:
          enum:
          - ml
          - mg
          - drops
          - tablet
          type: string
      required:
      - actedAt
      - id
      - medicationId
      - status
    NewHealthLogEntryRequest:
      type: object
      description: Exactly one of `temperature` and `symptomCheck` is set.
      properties:
        id:
          type: string
          format: uuid
        babyId:
          type: string
          format: uuid
        observedAt:
          type: string
          format: date-time
        note:
          type: string
          default: ''
          maxLength: 300
        temperature:
          oneOf:
          - $ref: '#/components/schemas/TemperatureRequest'
          - type: 'null'
        symptomCheck:
          oneOf:
          - $ref: '#/components/schemas/KeptSymptomCheckRequest'
          - type: 'null'
      required:
      - babyId
      - id
      - observedAt
    NewInvitation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        expiresAt:
          type: string
          format: date-time
        code:
          type: string
      required:
      - code
      - expiresAt
      - id
    NewMedicationRequest:
      type: object
      properties:
        rxcui:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 10
        displayName:
          type: string
          minLength: 1
          maxLength: 100
        strength:
          type: string
          maxLength: 100
        form:
          enum:
          - liquid
          - drops
          - tablet
          - chewable
          - capsule
          - powder
          - suppository
          - enema
          - cream
          - ointment
          - gel
          - shampoo
          - patch
          - eye_drops
          - ear_drops
          - nasal
          - inhaled
          - injection
          type: string
        doseAmount:
          type: number
          format: double
          minimum: 0.001
          exclusiveMaximum: 10000
        doseUnit:
          enum:
          - ml
          - mg
          - drops
          - tablet
          type: string
        instructions:
          type: string
          maxLength: 500
        times:
          type: array
          items:
            type: string
            pattern: ^([01]\d|2[0-3]):[0-5]\d$
          maxItems: 12
        startDate:
          type: string
          format: date
        endDate:
          type:
          - string
          - 'null'
          format: date
        active:
          type: boolean
        isAsNeeded:
          type: boolean
        minIntervalHours:
          type:
          - number
          - 'null'
          format: double
          maximum: 72
          minimum: 0.25
        maxDosesPerDay:
          type:
          - integer
          - 'null'
          maximum: 24
          minimum: 1
        id:
          type: string
          format: uuid
          description: Makes a repeated request idempotent.
        babyId:
          type: string
          format: uuid
      required:
      - babyId
      - displayName
      - doseAmount
      - doseUnit
      - startDate
    NewSavedItemRequest:
      type: object
      properties:
        type:
          enum:
          - condition
          - drug
          - doctor
          - hospital
          - pharmacy
          - article
          type: string
        refId:
          type: string
          minLength: 1
          maxLength: 80
      required:
      - refId
      - type
    OpeningPeriod:
      type: object
      properties:
        weekday:
          type: integer
          description: Monday is 0.
        opens:
          type: string
          readOnly: true
          description: HH:mm
        closes:
          type: string
          readOnly: true
          description: HH:mm, the next day unless after opens.
      required:
      - closes
      - opens
      - weekday
    Order:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: string
        userId:
          type: string
          format: uuid
        lines:
          type: array
          items:
            $ref: '#/components/schemas/OrderLine'
        totalCents:
          type: integer
        shipTo:
          $ref: '#/components/schemas/ShippingAddress'
        status:
          enum:
          - pending_payment
          - paid
          - shipped
          - delivered
          - cancelled
          - failed
          type: string
        canCancel:
          type: boolean
          readOnly: true
        paymentRef:
          type:
          - string
          - 'null'
        refundStatus:
          enum:
          - none
          - pending
          - refunded
          type: string
        trackingNumber:
          type: string
        createdAt:
          type: string
          format: date-time
        paidAt:
          type:
          - string
          - 'null'
          format: date-time
        shippedAt:
          type:
          - string
          - 'null'
          format: date-time
        deliveredAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - canCancel
      - createdAt
      - deliveredAt
      - id
      - lines
      - number
      - paidAt
      - paymentRef
      - refundStatus
      - shipTo
      - shippedAt
      - status
      - totalCents
      - trackingNumber
      - userId
    OrderLine:
      type: object
      properties:
        productId:
          type: string
        variantId:
          type: string
          format: uuid
        name:
          type: string
        variantLabel:
          type: string
        imageUrl:
          type:
          - string
          - 'null'
          format: uri
        qty:
          type: integer
        priceCents:
          type: integer
      required:
      - imageUrl
      - name
      - priceCents
      - productId
      - qty
      - variantId
      - variantLabel
    PaginatedArticleSummaryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ArticleSummary'
        next:
          type:
          - string
          - 'null'
    PaginatedBabyProfileList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/BabyProfile'
        next:
          type:
          - string
          - 'null'
    PaginatedConditionSummaryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ConditionSummary'
        next:
          type:
          - string
          - 'null'
    PaginatedDoseEventList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DoseEvent'
        next:
          type:
          - string
          - 'null'
    PaginatedDoseHistoryEntryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DoseHistoryEntry'
        next:
          type:
          - string
          - 'null'
    PaginatedDoseRecordList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DoseRecord'
        next:
          type:
          - string
          - 'null'
    PaginatedDrugRowList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DrugRow'
        next:
          type:
          - string
          - 'null'
    PaginatedHealthLogEntryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/HealthLogEntry'
        next:
          type:
          - string
          - 'null'
    PaginatedMedicationList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Medication'
        next:
          type:
          - string
          - 'null'
    PaginatedOrderList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Order'
        next:
          type:
          - string
          - 'null'
    PaginatedProductList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Product'
        next:
          type:
          - string
          - 'null'
    PaginatedSavedItemList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SavedItem'
        next:
          type:
          - string
          - 'null'
    PasswordChangeRequest:
      type: object
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 256
        newPassword:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - currentPassword
      - newPassword
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 32
        newPassword:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - code
      - email
      - newPassword
    PatchedBabyProfileRequest:
      type: object
      properties:
        nickname:
          type: string
          minLength: 1
          maxLength: 30
        birthDate:
          type: string
          format: date
        weightKg:
          type:
          - number
          - 'null'
          format: double
          maximum: 40
          minimum: 0.3
        timeZone:
          type: string
          minLength: 1
          description: An IANA time zone name.
          maxLength: 64
    PatchedMedicationChangeRequest:
      type: object
      properties:
        rxcui:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 10
        displayName:
          type: string
          minLength: 1
          maxLength: 100
        strength:
          type: string
          maxLength: 100
        form:
          enum:
          - liquid
          - drops
          - tablet
          - chewable
          - capsule
          - powder
          - suppository
          - enema
          - cream
          - ointment
          - gel
          - shampoo
          - patch
          - eye_drops
          - ear_drops
          - nasal
          - inhaled
          - injection
          type: string
        doseAmount:
          type: number
          format: double
          minimum: 0.001
          exclusiveMaximum: 10000
        doseUnit:
          enum:
          - ml
          - mg
          - drops
          - tablet
          type: string
        instructions:
          type: string
          maxLength: 500
        times:
          type: array
          items:
            type: string
            pattern: ^([01]\d|2[0-3]):[0-5]\d$
          maxItems: 12
        startDate:
          type: string
          format: date
        endDate:
          type:
          - string
          - 'null'
          format: date
        active:
          type: boolean
        isAsNeeded:
          type: boolean
        minIntervalHours:
          type:
          - number
          - 'null'
          format: double
          maximum: 72
          minimum: 0.25
        maxDosesPerDay:
          type:
          - integer
          - 'null'
          maximum: 24
          minimum: 1
    PatchedUserUpdateRequest:
      type: object
      properties:
        displayName:
          type: string
          maxLength: 30
    PillPhotoRequest:
      type: object
      properties:
        photo:
          type: string
          format: binary
          description: A JPEG, PNG or WebP file of up to 10 MB.
      required:
      - photo
    Place:
      type: object
      properties:
        placeId:
          type: string
        kind:
          enum:
          - doctor
          - hospital
          - pharmacy
          type: string
        name:
          type: string
        address:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        isApproximate:
          type: boolean
          description: lat and lng are the zip code's center.
        phone:
          type:
          - string
          - 'null'
          readOnly: true
        rating:
          type:
          - number
          - 'null'
          format: double
        specialties:
          type: array
          items:
            enum:
            - pediatrician
            - family_medicine
            - urgent_care
            - pediatric_allergy
            - pediatric_cardiology
            - pediatric_dentistry
            - pediatric_dermatology
            - pediatric_development
            - pediatric_endocrinology
            - pediatric_ent
            - pediatric_gastroenterology
            - pediatric_hematology
            - pediatric_infectious_disease
            - pediatric_nephrology
            - pediatric_neurology
            - pediatric_ophthalmology
            - pediatric_orthopedics
            - pediatric_pulmonology
            - pediatric_surgery
            - pediatric_urology
            type: string
        hasEmergencyRoom:
          type: boolean
        isOpen:
          type:
          - boolean
          - 'null'
          readOnly: true
          description: Null when the hours are unknown.
        hours:
          type:
          - array
          - 'null'
          items:
            $ref: '#/components/schemas/OpeningPeriod'
          readOnly: true
        timeZone:
          type: string
      required:
      - address
      - hasEmergencyRoom
      - hours
      - isApproximate
      - isOpen
      - kind
      - lat
      - lng
      - name
      - phone
      - placeId
      - rating
      - specialties
      - timeZone
    PlacePage:
      type: object
      properties:
        location:
          oneOf:
          - $ref: '#/components/schemas/Location'
          - type: 'null'
          description: The one location that q means.
        choices:
          type: array
          items:
            $ref: '#/components/schemas/Location'
          description: The cities that an ambiguous q can mean.
        results:
          type: array
          items:
            $ref: '#/components/schemas/NearbyPlace'
        next:
          type:
          - string
          - 'null'
        widerRadiusKm:
          type:
          - integer
          - 'null'
          description: On the last page, a radiusKm that finds more places.
      required:
      - choices
      - location
      - next
      - results
      - widerRadiusKm
    PlacedOrder:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: string
        userId:
          type: string
          format: uuid
        lines:
          type: array
          items:
            $ref: '#/components/schemas/OrderLine'
        totalCents:
          type: integer
        shipTo:
          $ref: '#/components/schemas/ShippingAddress'
        status:
          enum:
          - pending_payment
          - paid
          - shipped
          - delivered
          - cancelled
          - failed
          type: string
        canCancel:
          type: boolean
          readOnly: true
        paymentRef:
          type:
          - string
          - 'null'
        refundStatus:
          enum:
          - none
          - pending
          - refunded
          type: string
        trackingNumber:
          type: string
        createdAt:
          type: string
          format: date-time
        paidAt:
          type:
          - string
          - 'null'
          format: date-time
        shippedAt:
          type:
          - string
          - 'null'
          format: date-time
        deliveredAt:
          type:
          - string
          - 'null'
          format: date-time
        clientSecret:
          type:
          - string
          - 'null'
          readOnly: true
          description: Opens the payment sheet. Null unless the order awaits payment.
      required:
      - canCancel
      - clientSecret
      - createdAt
      - deliveredAt
      - id
      - lines
      - number
      - paidAt
      - paymentRef
      - refundStatus
      - shipTo
      - shippedAt
      - status
      - totalCents
      - trackingNumber
      - userId
    Product:
      type: object
      description: Documents the rows of store.catalog.add_product_details.
      properties:
        id:
          type: string
        categoryId:
          type: string
        name:
          type: string
        description:
          type: string
        priceCents:
          type: integer
        currency:
          enum:
          - USD
          type: string
        variants:
          type: array
          items:
            $ref: '#/components/schemas/Variant'
        images:
          type: array
          items:
            type: string
            format: uri
      required:
      - categoryId
      - currency
      - description
      - id
      - images
      - name
      - priceCents
      - variants
    ProductCategory:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
      required:
      - id
      - name
    RedFlag:
      type: object
      properties:
        symptomId:
          type: string
        ageBand:
          enum:
          - 0-3m
          - 3-12m
          - 1-3y
          type: string
        firstAction:
          enum:
          - call_911
          - go_to_er_and_call_battery_hotline
          - go_to_er
          - call_poison_control
          type: string
        title:
          type: string
        instruction:
          type: string
      required:
      - ageBand
      - firstAction
      - instruction
      - symptomId
      - title
    RelatedDrug:
      type: object
      properties:
        rxcui:
          type: string
        name:
          type: string
        category:
          type: string
      required:
      - category
      - name
      - rxcui
    RelatedSymptom:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        isDangerSign:
          type: boolean
          description: Whether the symptom is a red flag in every one of its age bands.
          readOnly: true
      required:
      - id
      - isDangerSign
      - name
    ResetCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    SavedItem:
      type: object
      description: Serializes a row of ITEMS_WITH_CURRENT_TITLE.
      properties:
        type:
          enum:
          - condition
          - drug
          - doctor
          - hospital
          - pharmacy
          - article
          type: string
        refId:
          type: string
          maxLength: 80
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        title:
          type: string
        isAvailable:
          type: boolean
        savedAt:
          type: string
          format: date-time
      required:
      - id
      - isAvailable
      - refId
      - savedAt
      - title
      - type
      - userId
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    ShippingAddress:
      type: object
      properties:
        name:
          type: string
          maxLength: 100
        line1:
          type: string
          maxLength: 100
        line2:
          type: string
          default: ''
          maxLength: 100
        city:
          type: string
          maxLength: 100
        state:
          type: string
          description: A postal abbreviation or a name.
          maxLength: 100
        zip:
          type: string
          description: Five digits, or ZIP+4.
          maxLength: 100
      required:
      - city
      - line1
      - name
      - state
      - zip
    ShippingAddressRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        line1:
          type: string
          minLength: 1
          maxLength: 100
        line2:
          type: string
          default: ''
          maxLength: 100
        city:
          type: string
          minLength: 1
          maxLength: 100
        state:
          type: string
          minLength: 1
          description: A postal abbreviation or a name.
          maxLength: 100
        zip:
          type: string
          minLength: 1
          description: Five digits, or ZIP+4.
          maxLength: 100
      required:
      - city
      - line1
      - name
      - state
      - zip
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - email
      - password
    SignUpRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 256
        displayName:
          type: string
          maxLength: 30
      required:
      - email
      - password
    Source:
      type: object
      description: Rejects unknown fields, so that a misspelled field name is not
        silently ignored.
      properties:
        title:
          type: string
          maxLength: 200
        url:
          type: string
          format: uri
          maxLength: 500
      required:
      - title
      - url
    Symptom:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        redFlag:
          type: boolean
          description: Whether the symptom is a red flag in the requested age band,
            or without one, in any.
          readOnly: true
        description:
          type: string
        synonyms:
          type: array
          items:
            type: string
        bodyArea:
          enum:
          - general
          - behavior
          - breathing
          - eyes
          - ears_nose
          - mouth_throat
          - feeding
          - tummy
          - urine_genitals
          - skin
          - head_movement
          - injuries
          type: string
        ageBands:
          type: array
          items:
            enum:
            - 0-3m
            - 3-12m
            - 1-3y
            type: string
        commonIn:
          type: array
          items:
            enum:
            - 0-3m
            - 3-12m
            - 1-3y
            type: string
        redFlags:
          type: array
          items:
            $ref: '#/components/schemas/RedFlag'
      required:
      - ageBands
      - bodyArea
      - commonIn
      - description
      - id
      - name
      - redFlag
      - redFlags
      - synonyms
    SymptomCheck:
      type: object
      properties:
        careLevel:
          enum:
          - self_care
          - see_doctor
          - emergency
          type: string
        urgency:
          enum:
          - within_days
          - within_24_hours
          - now
          - null
          type:
          - string
          - 'null'
        firstAction:
          enum:
          - call_911
          - go_to_er_and_call_battery_hotline
          - go_to_er
          - call_poison_control
          - null
          type:
          - string
          - 'null'
        reason:
          type: string
        emergencySigns:
          type:
          - string
          - 'null'
        feverNote:
          type:
          - string
          - 'null'
        redFlags:
          type: array
          items:
            $ref: '#/components/schemas/RedFlag'
        results:
          type: array
          items:
            $ref: '#/components/schemas/ConditionMatch'
        omittedSeriousConditions:
          type: array
          items:
            $ref: '#/components/schemas/ConditionMatch'
        followUpSymptoms:
          type: array
          items:
            $ref: '#/components/schemas/SymptomSummary'
      required:
      - careLevel
      - emergencySigns
      - feverNote
      - firstAction
      - followUpSymptoms
      - omittedSeriousConditions
      - reason
      - redFlags
      - results
      - urgency
    SymptomSelectionRequest:
      type: object
      properties:
        ageBand:
          enum:
          - 0-3m
          - 3-12m
          - 1-3y
          type: string
        symptomIds:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 80
          maxItems: 8
          minItems: 1
      required:
      - ageBand
      - symptomIds
    SymptomSummary:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        redFlag:
          type: boolean
          description: Whether the symptom is a red flag in the requested age band,
            or without one, in any.
          readOnly: true
      required:
      - id
      - name
      - redFlag
    Temperature:
      type: object
      properties:
        degrees:
          type: number
          format: double
          exclusiveMaximum: 1000
          exclusiveMinimum: -1000
        unit:
          enum:
          - F
          - C
          type: string
        method:
          enum:
          - rectal
          - forehead
          - ear
          - armpit
          - null
          type:
          - string
          - 'null'
      required:
      - degrees
      - method
      - unit
    TemperatureRequest:
      type: object
      properties:
        degrees:
          type: number
          format: double
          exclusiveMaximum: 1000
          exclusiveMinimum: -1000
        unit:
          enum:
          - F
          - C
          type: string
        method:
          enum:
          - rectal
          - forehead
          - ear
          - armpit
          - null
          type:
          - string
          - 'null'
      required:
      - degrees
      - method
      - unit
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        displayName:
          type: string
        createdAt:
          type: string
          format: date-time
        pushToken:
          type: string
      required:
      - createdAt
      - displayName
      - email
      - id
      - pushToken
    Variant:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        label:
          type: string
          readOnly: true
        stock:
          type: integer
          readOnly: true
          description: Units that no order has reserved.
      required:
      - id
      - label
      - stock
    VariantAvailability:
      type: object
      properties:
        id:
          type: string
          format: uuid
        priceCents:
          type: integer
        stock:
          type: integer
      required:
      - id
      - priceCents
      - stock
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
