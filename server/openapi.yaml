openapi: 3.1.0
info:
  title: Tendling API
  version: 1.0.0
paths:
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
            $ref: '#/components/schemas/DrugCondition'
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
    DrugCondition:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
      required:
      - id
      - title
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
          default: false
          description: The match is inexact, so it must not be selected automatically.
      required:
      - ageLimits
      - brandNames
      - category
      - forms
      - hasInteractionData
      - ingredients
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
    PatchedUserUpdateRequest:
      type: object
      properties:
        displayName:
          type: string
          maxLength: 30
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
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
