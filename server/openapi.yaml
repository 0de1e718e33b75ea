openapi: 3.0.3
info:
  title: Kithbook sync API
  version: 1.0.0
  description: |
    Sign-in by emailed code, and a per-account mirror of a device's records and photos.
    Times are integer milliseconds since the Unix epoch. Responses are gzip-compressed
    on request; request bodies are never compressed.
security:
  - sessionToken: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Report that the process is running
      security: []
      responses:
        '200':
          description: The process is running.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }

  /ready:
    get:
      operationId: getReadiness
      summary: Report whether the instance can serve sync requests
      security: []
      responses:
        '200':
          description: PostgreSQL answers. The status is `degraded` while Redis does not.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/code:
    post:
      operationId: requestSignInCode
      summary: Email a six-digit sign-in code
      description: |
        The reply is the same whether or not the address has an account. A new code
        replaces the previous one.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '202':
          description: The mail is queued.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInCodeResponse' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a sign-in code for a session token
      description: The first successful sign-in of an address creates its account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyRequest' }
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        '400':
          description: |
            `code_incorrect` (wrong, replaced, used or never sent), `code_expired` (older than
            10 minutes), `code_attempts_exceeded` (5 wrong attempts; request a new code),
            `invalid_email` or `invalid_request`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApiError' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the calling session
      responses:
        '204': { description: The token is revoked. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/Failure' }

  /account:
    delete:
      operationId: deleteAccount
      summary: Delete the account with every session, record and photo
      responses:
        '204': { description: The account is deleted. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/Failure' }

  /sync/push:
    post:
      operationId: pushChanges
      summary: Upload pending records and photos
      description: |
        At most 8 MiB, 5,000 records and 200 photos. Each record and each photo has its own
        result, and one that fails blocks no other. Repeating a push changes nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: The push was processed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResponse' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '410': { $ref: '#/components/responses/UnknownTag' }
        '413':
          description: '`request_too_large`: too many bytes, records or photos.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApiError' }
        default: { $ref: '#/components/responses/Failure' }

  /sync/pull:
    get:
      operationId: pullChanges
      summary: Download one page of records, in the order in which they were stored
      parameters:
        - name: since
          in: query
          description: The `cursor` of the previous page. Omit it to start from the beginning.
          schema: { $ref: '#/components/schemas/ChangeTag' }
        - name: latestTag
          in: query
          description: The `latestTag` of the last push or pull response, if it was not null.
          schema: { $ref: '#/components/schemas/ChangeTag' }
        - name: limit
          in: query
          description: The maximum record count. A page also ends after about 4 MiB of payloads and versions.
          schema: { type: integer, minimum: 1, maximum: 5000, default: 5000 }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullResponse' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '410': { $ref: '#/components/responses/UnknownTag' }
        default: { $ref: '#/components/responses/Failure' }

  /sync/live:
    get:
      operationId: openLiveUpdates
      summary: Open a WebSocket that announces changes
      description: |
        Authenticate with the `Authorization` header, or send a `LiveAuthentication` text
        message within 10 seconds. The server sends `LiveEvent` messages; pull after each.
        Close code 4401 means that the token is invalid, expired or revoked.
      security:
        - sessionToken: []
        - {}
      responses:
        '101': { description: The connection is upgraded. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/Failure' }

  /photos/{hash}:
    get:
      operationId: downloadPhoto
      summary: Download one of the account's photos
      parameters:
        - name: hash
          in: path
          required: true
          schema: { $ref: '#/components/schemas/PhotoHash' }
      responses:
        '200':
          description: The JPEG file.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404':
          description: '`not_found`: no device has uploaded the photo yet. Retry on a later sync.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApiError' }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      bearerFormat: JWT

  responses:
    BadRequest:
      description: '`invalid_request`, or `invalid_email` on the sign-in routes.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
    Unauthorized:
      description: '`unauthorized`: the token is missing, invalid, expired or revoked.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
    UnknownTag:
      description: |
        `unknown_tag`: the server was restored from a backup. Forget every tag and the cursor,
        push every record with its envelope unchanged, and pull from the beginning.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
    RateLimited:
      description: '`rate_limited`.'
      headers:
        Retry-After:
          description: Seconds until the next attempt is allowed.
          required: true
          schema: { type: integer, minimum: 1 }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
    Failure:
      description: '`unavailable` (503), `internal` (500), or another error with its own code.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }

  schemas:
    ApiError:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ApiErrorCode' }
        message: { type: string, description: Technical English; the app shows its own text. }
        retryAfterSeconds:
          type: integer
          description: With `rate_limited`, the value of the `Retry-After` header.
    ApiErrorCode:
      type: string
      enum:
        - invalid_request
        - invalid_email
        - code_incorrect
        - code_expired
        - code_attempts_exceeded
        - rate_limited
        - unauthorized
        - forbidden
        - not_found
        - unknown_tag
        - request_too_large
        - unavailable
        - internal

    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok, degraded] }

    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
    SignInCodeResponse:
      type: object
      required: [expiresInSeconds]
      properties:
        expiresInSeconds: { type: integer }
    VerifyRequest:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 254 }
        code: { type: string, pattern: '^[0-9]{6}$' }
    Session:
      type: object
      required: [token, accountId, email, serverTime]
      properties:
        token:
          type: string
          description: Needs no refresh. The session ends after 90 days without a request.
        accountId:
          type: string
          format: uuid
          description: |
            Random and stable. It differs for another address, another server, and an account
            that was deleted and created again, so comparing it alone detects all three.
        email: { type: string, description: The address in lower case. }
        serverTime: { $ref: '#/components/schemas/Timestamp' }

    Timestamp:
      type: integer
      format: int64
      minimum: 0
      maximum: 9007199254740991
    ChangeTag:
      type: string
      description: An opaque position in the account's history.
    PhotoHash:
      type: string
      pattern: '^[0-9a-f]{64}$'
      description: The lower-case hexadecimal SHA-256 of a JPEG file.
    RecordType:
      type: string
      pattern: '^[a-z][a-z0-9_]{0,63}$'
      description: |
        `contact_list`, `custom_field`, `contact`, `contact_method`, `group`,
        `group_membership`, `saved_search`, `dismissed_duplicate`, `contact_mark`,
        `list_layout`, `conflict`, or a type that a later app version adds.
    RecordId:
      type: string
      pattern: '^[ -~]{1,200}$'
    DeviceId:
      type: string
      pattern: '^[ -~]{1,100}$'
    VersionVector:
      type: object
      description: A write counter per device id. It has an entry for the record's `deviceId`.
      maxProperties: 500
      additionalProperties: { type: integer, format: int64, minimum: 1 }
    RecordPayload:
      type: object
      nullable: true
      additionalProperties: true
      description: |
        Null for a tombstone. At most 1 MiB of JSON, nested at most 64 deep. The server reads
        only a contact's `photoRef`, also inside a `ConflictPayload`.

    RecordEnvelope:
      type: object
      required: [type, id, updatedAt, deviceId, versions, payload, purged]
      properties:
        type: { $ref: '#/components/schemas/RecordType' }
        id: { $ref: '#/components/schemas/RecordId' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        versions: { $ref: '#/components/schemas/VersionVector' }
        payload: { $ref: '#/components/schemas/RecordPayload' }
        purged:
          type: boolean
          description: True only on a purge tombstone, which makes no conflict, winning or losing.
    PushedRecord:
      allOf:
        - $ref: '#/components/schemas/RecordEnvelope'
        - type: object
          properties:
            changeTag:
              type: string
              nullable: true
              description: The tag of the version that was edited. It does not affect the result.
    StoredRecord:
      allOf:
        - $ref: '#/components/schemas/RecordEnvelope'
        - type: object
          required: [changeTag, storedAt]
          properties:
            changeTag: { $ref: '#/components/schemas/ChangeTag' }
            storedAt: { $ref: '#/components/schemas/Timestamp' }
    ConflictPayload:
      type: object
      description: |
        The payload of a `conflict` record: the version that lost. Its `payload` is null when
        a deletion lost to an edit. A conflict that the server writes has `deviceId` "server",
        `versions` {"server": 1} and the loser's `updatedAt`. A device also writes one, as an
        ordinary record, when a save overwrites a version that arrived during the edit. A
        tombstone dismisses either kind. The types `conflict`, `contact_mark`, `list_layout`
        and `group_membership` make no conflicts.
      required: [recordType, recordId, updatedAt, deviceId, versions, payload]
      properties:
        recordType: { $ref: '#/components/schemas/RecordType' }
        recordId: { $ref: '#/components/schemas/RecordId' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        versions: { $ref: '#/components/schemas/VersionVector' }
        payload: { $ref: '#/components/schemas/RecordPayload' }

    PushRequest:
      type: object
      required: [records]
      properties:
        latestTag:
          type: string
          nullable: true
          description: The `latestTag` of the last push or pull response.
        records:
          type: array
          maxItems: 5000
          items: { $ref: '#/components/schemas/PushedRecord' }
        photos:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/PhotoUpload' }
    PhotoUpload:
      type: object
      required: [hash, data]
      properties:
        hash: { $ref: '#/components/schemas/PhotoHash' }
        data: { type: string, description: 'A JPEG file of at most 153,600 bytes, in padded base64.' }
    PushResponse:
      type: object
      required: [serverTime, latestTag, results, photoResults, missingPhotos]
      properties:
        serverTime: { $ref: '#/components/schemas/Timestamp' }
        latestTag: { $ref: '#/components/schemas/LatestTag' }
        results:
          type: array
          description: One result per record, in request order.
          items: { $ref: '#/components/schemas/RecordResult' }
        photoResults:
          type: array
          description: One result per photo, in request order.
          items: { $ref: '#/components/schemas/PhotoResult' }
        missingPhotos: { $ref: '#/components/schemas/MissingPhotos' }
    LatestTag:
      type: string
      nullable: true
      description: |
        The account's newest tag; null while it has no records. Save it with the response and
        send it with the next push or pull. It is not a pull cursor.
    MissingPhotos:
      type: array
      description: |
        Up to 1,000 photos that any of the account's records reference and the server lacks,
        most recently referenced first. Push those that the device holds; `records` may be empty.
      items: { $ref: '#/components/schemas/PhotoHash' }

    RecordResult:
      oneOf:
        - $ref: '#/components/schemas/AcceptedResult'
        - $ref: '#/components/schemas/SupersededResult'
        - $ref: '#/components/schemas/RejectedResult'
      discriminator:
        propertyName: status
        mapping:
          accepted: '#/components/schemas/AcceptedResult'
          superseded: '#/components/schemas/SupersededResult'
          rejected: '#/components/schemas/RejectedResult'
    AcceptedResult:
      type: object
      description: The pushed version is now the current one. `conflict` holds the version that it displaced.
      required: [status, type, id, changeTag, storedAt]
      properties:
        status: { type: string, enum: [accepted] }
        type: { type: string }
        id: { type: string }
        changeTag: { $ref: '#/components/schemas/ChangeTag' }
        storedAt: { $ref: '#/components/schemas/Timestamp' }
        conflict: { $ref: '#/components/schemas/StoredRecord' }
    SupersededResult:
      type: object
      description: |
        The server keeps `current`, which on a repeated push is the pushed version itself.
        `conflict` is in its current state: a tombstone once it has been dismissed.
      required: [status, type, id, current]
      properties:
        status: { type: string, enum: [superseded] }
        type: { type: string }
        id: { type: string }
        current: { $ref: '#/components/schemas/StoredRecord' }
        conflict: { $ref: '#/components/schemas/StoredRecord' }
    RejectedResult:
      type: object
      description: Nothing was stored. `type` and `id` are empty when they were unreadable.
      required: [status, type, id, error]
      properties:
        status: { type: string, enum: [rejected] }
        type: { type: string }
        id: { type: string }
        error: { $ref: '#/components/schemas/RecordError' }
    RecordError:
      type: object
      required: [httpStatus, code, message]
      properties:
        httpStatus: { type: integer, minimum: 400, maximum: 499 }
        code:
          type: string
          enum: [invalid_record, record_too_large, clock_ahead, retry_later]
          description: |
            `invalid_record` (400); `record_too_large` (413); `clock_ahead` (422): set `updatedAt`
            to `correctedUpdatedAt` and push again; `retry_later` (429): the response reached its
            size limit, so push the record again unchanged.
        message: { type: string }
        correctedUpdatedAt: { $ref: '#/components/schemas/Timestamp' }

    PhotoResult:
      type: object
      required: [hash, status]
      properties:
        hash: { type: string }
        status: { type: string, enum: [stored, rejected] }
        error: { $ref: '#/components/schemas/PhotoError' }
    PhotoError:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          enum: [invalid_photo, photo_too_large, hash_mismatch, unavailable]
          description: Only `unavailable` can succeed on a retry.
        message: { type: string }

    PullResponse:
      type: object
      required: [serverTime, latestTag, records, cursor, hasMore, remainingCount, missingPhotos]
      properties:
        serverTime: { $ref: '#/components/schemas/Timestamp' }
        latestTag: { $ref: '#/components/schemas/LatestTag' }
        records:
          type: array
          items: { $ref: '#/components/schemas/StoredRecord' }
        cursor:
          type: string
          nullable: true
          description: The `since` of the next pull; null while the account has no records.
        hasMore: { type: boolean }
        remainingCount:
          type: integer
          format: int64
          description: An upper bound of the number of records after this page, for a progress bar.
        missingPhotos: { $ref: '#/components/schemas/MissingPhotos' }

    LiveAuthentication:
      type: object
      required: [type, token]
      properties:
        type: { type: string, enum: [authenticate] }
        token: { type: string }
    LiveEvent:
      type: object
      description: '`ready` follows authentication; `changed` follows a push that stored something.'
      required: [type]
      properties:
        type: { type: string, enum: [ready, changed] }
