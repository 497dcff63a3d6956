openapi: 3.0.3
info:
  title: Milktrail API
  version: 1.0.0
paths:
  /account:
    get:
      operationId: account_retrieve
      tags:
      - account
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: account_partial_update
      description: Accept the disclaimer, or correct an unconfirmed address and mail
        it a new link.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAccountUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: account_destroy
      description: Lock the account at once. A periodic task erases its records and
        photos.
      tags:
      - account
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /account/password:
    put:
      operationId: account_password_update
      description: Set the password and sign out every other phone.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/link:
    post:
      operationId: auth_link_create
      description: Mail a sign-in link. The response is the same for an unknown address.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/login:
    post:
      operationId: auth_login_create
      description: Sign in with a password.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/logout:
    post:
      operationId: auth_logout_create
      description: Revoke every token of this session.
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/refresh:
    post:
      operationId: auth_refresh_create
      description: Issue a new token. The old one stays valid, so a lost response
        signs nobody out.
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/signup:
    post:
      operationId: auth_signup_create
      description: Create an account, start its trial and mail a link that confirms
        the address.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/verify:
    post:
      operationId: auth_verify_create
      description: Sign in with a link's code. With the same user's token, only confirm
        the address.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LinkCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /babies:
    post:
      operationId: babies_create
      description: Create the record, or replace it when its id is known.
      tags:
      - babies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BabyRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Baby'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /babies/{id}:
    put:
      operationId: babies_update
      description: Replace the record, or create it when its id is unknown.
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
              $ref: '#/components/schemas/BabyRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Baby'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: babies_destroy
      description: Delete the record. An unknown or already deleted id succeeds too.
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
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /badges:
    post:
      operationId: badges_create
      description: Create the record, or replace it when its id is known.
      tags:
      - badges
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BadgeRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Badge'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /badges/{id}:
    put:
      operationId: badges_update
      description: Replace the record, or create it when its id is unknown.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - badges
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BadgeRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Badge'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: badges_destroy
      description: Delete the record. An unknown or already deleted id succeeds too.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - badges
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /bottle-feeds:
    post:
      operationId: bottle_feeds_create
      description: Create the record, or replace it when its id is known.
      tags:
      - bottle-feeds
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BottleFeedRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BottleFeed'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /bottle-feeds/{id}:
    put:
      operationId: bottle_feeds_update
      description: Replace the record, or create it when its id is unknown.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bottle-feeds
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BottleFeedRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BottleFeed'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: bottle_feeds_destroy
      description: Delete the record. An unknown or already deleted id succeeds too.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bottle-feeds
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /favorites:
    post:
      operationId: favorites_create
      description: Create the record, or replace it when its id is known.
      tags:
      - favorites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FavoriteRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Favorite'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /favorites/{id}:
    put:
      operationId: favorites_update
      description: Replace the record, or create it when its id is unknown.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - favorites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FavoriteRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Favorite'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: favorites_destroy
      description: Delete the record. An unknown or already deleted id succeeds too.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - favorites
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /health:
    get:
      operationId: health_retrieve
      description: Check PostgreSQL. Redis is not checked, because entries still sync
        without it.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /meals:
    post:
      operationId: meals_create
      description: Create the record, or replace it when its id is known.
      tags:
      - meals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MealRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meal'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /meals/{id}:
    put:
      operationId: meals_update
      description: Replace the record, or create it when its id is unknown.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MealRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meal'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: meals_destroy
      description: Delete the record. An unknown or already deleted id succeeds too.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meals
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /milk-batches:
    post:
      operationId: milk_batches_create
      description: Create the record, or replace it when its id is known.
      tags:
      - milk-batches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MilkBatchRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MilkBatch'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /milk-batches/{id}:
    put:
      operationId: milk_batches_update
      description: Replace the record, or create it when its id is unknown.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - milk-batches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MilkBatchRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MilkBatch'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: milk_batches_destroy
      description: Delete the record. An unknown or already deleted id succeeds too.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - milk-batches
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /nursing-feeds:
    post:
      operationId: nursing_feeds_create
      description: Create the record, or replace it when its id is known.
      tags:
      - nursing-feeds
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NursingFeedRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NursingFeed'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /nursing-feeds/{id}:
    put:
      operationId: nursing_feeds_update
      description: Replace the record, or create it when its id is unknown.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - nursing-feeds
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NursingFeedRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NursingFeed'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: nursing_feeds_destroy
      description: Delete the record. An unknown or already deleted id succeeds too.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - nursing-feeds
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /other-factors:
    post:
      operationId: other_factors_create
      description: Create the record, or replace it when its id is known.
      tags:
      - other-factors
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OtherFactorRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OtherFactor'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /other-factors/{id}:
    put:
      operationId: other_factors_update
      description: Replace the record, or create it when its id is unknown.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - other-factors
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OtherFactorRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OtherFactor'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: other_factors_destroy
      description: Delete the record. An unknown or already deleted id succeeds too.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - other-factors
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /photos:
    post:
      operationId: photos_create
      description: Store a photo upright and without metadata. Repeating an id changes
        nothing.
      tags:
      - photos
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /photos/{id}:
    get:
      operationId: photos_retrieve
      description: Return one of the user's own photos.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /solid-feeds:
    post:
      operationId: solid_feeds_create
      description: Create the record, or replace it when its id is known.
      tags:
      - solid-feeds
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SolidFeedRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SolidFeed'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /solid-feeds/{id}:
    put:
      operationId: solid_feeds_update
      description: Replace the record, or create it when its id is unknown.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - solid-feeds
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SolidFeedRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SolidFeed'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: solid_feeds_destroy
      description: Delete the record. An unknown or already deleted id succeeds too.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - solid-feeds
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /subscription/verify:
    post:
      operationId: subscription_verify_create
      description: Verify a store receipt and set `proExpiresAt` from it.
      tags:
      - subscription
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReceiptRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /support:
    post:
      operationId: support_create
      description: Store a support request and mail it. Requires Pro or the trial.
      tags:
      - support
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SupportMessageRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /symptoms:
    post:
      operationId: symptoms_create
      description: Create the record, or replace it when its id is known.
      tags:
      - symptoms
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SymptomRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Symptom'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /symptoms/{id}:
    put:
      operationId: symptoms_update
      description: Replace the record, or create it when its id is unknown.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - symptoms
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SymptomRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Symptom'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: symptoms_destroy
      description: Delete the record. An unknown or already deleted id succeeds too.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - symptoms
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /sync:
    get:
      operationId: sync_retrieve
      description: Return one page of the records and deletions that changed after
        `cursor`.
      parameters:
      - in: query
        name: cursor
        schema:
          type: integer
          minimum: 0
          default: 0
        description: The `cursor` of the previous page, or 0 for everything.
      tags:
      - sync
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /triggers:
    post:
      operationId: triggers_create
      description: Create the record, or replace it when its id is known.
      tags:
      - triggers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TriggerRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trigger'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /triggers/{id}:
    put:
      operationId: triggers_update
      description: Replace the record, or create it when its id is unknown.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - triggers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TriggerRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trigger'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: triggers_destroy
      description: Delete the record. An unknown or already deleted id succeeds too.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: mergedIntoId
        schema:
          type: string
          format: uuid
        description: The built-in or custom trigger that takes over the tags.
      tags:
      - triggers
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        5XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
components:
  schemas:
    Account:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        isEmailConfirmed:
          type: boolean
        hasPassword:
          type: boolean
        createdAt:
          type: string
          format: date-time
        trialEndsAt:
          type: string
          format: date-time
        proExpiresAt:
          type: string
          format: date-time
          nullable: true
        disclaimerAcceptedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - createdAt
      - disclaimerAcceptedAt
      - email
      - hasPassword
      - id
      - isEmailConfirmed
      - proExpiresAt
      - trialEndsAt
    Baby:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 40
        birthDate:
          type: string
          format: date
        feedingModePeriods:
          type: array
          items:
            $ref: '#/components/schemas/FeedingModePeriod'
          maxItems: 100
          minItems: 1
      required:
      - birthDate
      - feedingModePeriods
      - id
      - name
    BabyRequest:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 40
        birthDate:
          type: string
          format: date
        feedingModePeriods:
          type: array
          items:
            $ref: '#/components/schemas/FeedingModePeriodRequest'
          maxItems: 100
          minItems: 1
      required:
      - birthDate
      - feedingModePeriods
      - id
      - name
    Badge:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        id:
          type: string
          format: uuid
        code:
          $ref: '#/components/schemas/CodeEnum'
        earnedAt:
          type: string
          format: date-time
      required:
      - code
      - earnedAt
      - id
    BadgeRequest:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        id:
          type: string
          format: uuid
        code:
          $ref: '#/components/schemas/CodeEnum'
        earnedAt:
          type: string
          format: date-time
      required:
      - code
      - earnedAt
      - id
    BottleFeed:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        id:
          type: string
          format: uuid
        babyId:
          type: string
          format: uuid
        batchId:
          type: string
          format: uuid
          nullable: true
        fedAt:
          type: string
          format: date-time
        volumeMl:
          type: integer
          maximum: 2000
          minimum: 1
      required:
      - babyId
      - batchId
      - fedAt
      - id
      - volumeMl
    BottleFeedRequest:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        id:
          type: string
          format: uuid
        babyId:
          type: string
          format: uuid
        batchId:
          type: string
          format: uuid
          nullable: true
        fedAt:
          type: string
          format: date-time
        volumeMl:
          type: integer
          maximum: 2000
          minimum: 1
      required:
      - babyId
      - batchId
      - fedAt
      - id
      - volumeMl
    CodeEnum:
      enum:
      - first_log
      - streak_7_days
      - streak_30_days
      - meals_50
      - first_export
      type: string
    CollectionEnum:
      enum:
      - babies
      - triggers
      - favorites
      - meals
      - milkBatches
      - nursingFeeds
      - bottleFeeds
      - solidFeeds
      - symptoms
      - otherFactors
      - badges
      type: string
    Deletion:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        collection:
          $ref: '#/components/schemas/CollectionEnum'
        id:
          type: string
          format: uuid
        mergedIntoId:
          type: string
          format: uuid
          nullable: true
      required:
      - collection
      - id
      - mergedIntoId
    EmailRequest:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Error:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        code:
          type: string
        message:
          type: string
        existingId:
          type: string
          format: uuid
          description: 'With `duplicate_trigger_name`: the trigger that has the name.'
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: Messages by field path, such as `foods.0.name`.
      required:
      - code
      - fields
      - message
    Favorite:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        foods:
          type: array
          items:
            $ref: '#/components/schemas/FoodItem'
          maxItems: 40
      required:
      - foods
      - id
      - name
    FavoriteRequest:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        foods:
          type: array
          items:
            $ref: '#/components/schemas/FoodItemRequest'
          maxItems: 40
      required:
      - foods
      - id
      - name
    FeedingModePeriod:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        startDate:
          type: string
          format: date
        mode:
          $ref: '#/components/schemas/ModeEnum'
      required:
      - mode
      - startDate
    FeedingModePeriodRequest:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        startDate:
          type: string
          format: date
        mode:
          $ref: '#/components/schemas/ModeEnum'
      required:
      - mode
      - startDate
    FoodItem:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        name:
          type: string
          maxLength: 120
        brand:
          type: string
          maxLength: 80
        triggerIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
      required:
      - brand
      - name
      - triggerIds
    FoodItemRequest:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        name:
          type: string
          maxLength: 120
        brand:
          type: string
          maxLength: 80
        triggerIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
      required:
      - brand
      - name
      - triggerIds
    Health:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        status:
          type: string
      required:
      - status
    IconEnum:
      enum:
      - sprout
      - coffee
      - citrus
      - cherry
      - beef
      - drumstick
      - cookie
      - leaf
      - soup
      - bean
      - apple
      - carrot
      - flame
      - pill
      type: string
    LinkCodeRequest:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - code
    LoginRequest:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    Meal:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        eatenAt:
          type: string
          format: date-time
        favoriteId:
          type: string
          format: uuid
          nullable: true
        foods:
          type: array
          items:
            $ref: '#/components/schemas/FoodItem'
          maxItems: 40
      required:
      - eatenAt
      - favoriteId
      - foods
      - id
      - name
    MealRequest:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        eatenAt:
          type: string
          format: date-time
        favoriteId:
          type: string
          format: uuid
          nullable: true
        foods:
          type: array
          items:
            $ref: '#/components/schemas/FoodItemRequest'
          maxItems: 40
      required:
      - eatenAt
      - favoriteId
      - foods
      - id
      - name
    MilkBatch:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        id:
          type: string
          format: uuid
        expressedAt:
          type: string
          format: date-time
        volumeMl:
          type: integer
          maximum: 2000
          minimum: 1
        discardedAt:
          type: string
          format: date-time
          nullable: true
        deletedBabiesVolumeMl:
          type: integer
          maximum: 200000
          minimum: 0
      required:
      - deletedBabiesVolumeMl
      - discardedAt
      - expressedAt
      - id
      - volumeMl
    MilkBatchRequest:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        id:
          type: string
          format: uuid
        expressedAt:
          type: string
          format: date-time
        volumeMl:
          type: integer
          maximum: 2000
          minimum: 1
        discardedAt:
          type: string
          format: date-time
          nullable: true
        deletedBabiesVolumeMl:
          type: integer
          maximum: 200000
          minimum: 0
      required:
      - deletedBabiesVolumeMl
      - discardedAt
      - expressedAt
      - id
      - volumeMl
    ModeEnum:
      enum:
      - nursing
      - pumping
      - both
      type: string
    NursingFeed:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        id:
          type: string
          format: uuid
        babyId:
          type: string
          format: uuid
        startedAt:
          type: string
          format: date-time
        side:
          $ref: '#/components/schemas/SideEnum'
        minutes:
          type: integer
          maximum: 240
          minimum: 1
      required:
      - babyId
      - id
      - minutes
      - side
      - startedAt
    NursingFeedRequest:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        id:
          type: string
          format: uuid
        babyId:
          type: string
          format: uuid
        startedAt:
          type: string
          format: date-time
        side:
          $ref: '#/components/schemas/SideEnum'
        minutes:
          type: integer
          maximum: 240
          minimum: 1
      required:
      - babyId
      - id
      - minutes
      - side
      - startedAt
    OtherFactor:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        id:
          type: string
          format: uuid
        babyId:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/TypeEnum'
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          nullable: true
        note:
          type: string
          maxLength: 2000
      required:
      - babyId
      - endDate
      - id
      - note
      - startDate
      - type
    OtherFactorRequest:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        id:
          type: string
          format: uuid
        babyId:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/TypeEnum'
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          nullable: true
        note:
          type: string
          maxLength: 2000
      required:
      - babyId
      - endDate
      - id
      - note
      - startDate
      - type
    PasswordRequest:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        password:
          type: string
          minLength: 8
          maxLength: 128
      required:
      - password
    PatchedAccountUpdateRequest:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        disclaimerAcceptedAt:
          type: string
          format: date-time
    Photo:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    PhotoUploadRequest:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        id:
          type: string
          format: uuid
        file:
          type: string
          format: binary
          description: A JPEG or PNG of at most 5242880 bytes, 25000000 pixels.
      required:
      - file
      - id
    ReceiptRequest:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        receipt:
          type: string
          minLength: 1
          maxLength: 200000
      required:
      - receipt
    Session:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        token:
          type: string
        account:
          $ref: '#/components/schemas/Account'
      required:
      - account
      - token
    SideEnum:
      enum:
      - left
      - right
      - both
      type: string
    SignUpRequest:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 8
          maxLength: 128
      required:
      - email
      - password
    SolidFeed:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        id:
          type: string
          format: uuid
        babyId:
          type: string
          format: uuid
        fedAt:
          type: string
          format: date-time
        amount:
          type: string
          maxLength: 60
        foods:
          type: array
          items:
            $ref: '#/components/schemas/FoodItem'
          maxItems: 40
      required:
      - amount
      - babyId
      - fedAt
      - foods
      - id
    SolidFeedRequest:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        id:
          type: string
          format: uuid
        babyId:
          type: string
          format: uuid
        fedAt:
          type: string
          format: date-time
        amount:
          type: string
          maxLength: 60
        foods:
          type: array
          items:
            $ref: '#/components/schemas/FoodItemRequest'
          maxItems: 40
      required:
      - amount
      - babyId
      - fedAt
      - foods
      - id
    SupportMessageRequest:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        id:
          type: string
          format: uuid
        message:
          type: string
          minLength: 1
          maxLength: 5000
      required:
      - id
      - message
    Symptom:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        id:
          type: string
          format: uuid
        babyId:
          type: string
          format: uuid
        type:
          type: string
          maxLength: 40
        severity:
          type: integer
          maximum: 5
          minimum: 1
        startedAt:
          type: string
          format: date-time
        durationMin:
          type: integer
          maximum: 10080
          minimum: 0
          nullable: true
        note:
          type: string
          maxLength: 2000
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 4
      required:
      - babyId
      - durationMin
      - id
      - note
      - photoIds
      - severity
      - startedAt
      - type
    SymptomRequest:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        id:
          type: string
          format: uuid
        babyId:
          type: string
          format: uuid
        type:
          type: string
          minLength: 1
          maxLength: 40
        severity:
          type: integer
          maximum: 5
          minimum: 1
        startedAt:
          type: string
          format: date-time
        durationMin:
          type: integer
          maximum: 10080
          minimum: 0
          nullable: true
        note:
          type: string
          maxLength: 2000
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 4
      required:
      - babyId
      - durationMin
      - id
      - note
      - photoIds
      - severity
      - startedAt
      - type
    SyncPage:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        cursor:
          type: integer
        hasMore:
          type: boolean
        records:
          $ref: '#/components/schemas/SyncRecords'
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/Deletion'
      required:
      - cursor
      - deletions
      - hasMore
      - records
    SyncRecords:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        babies:
          type: array
          items:
            $ref: '#/components/schemas/Baby'
        triggers:
          type: array
          items:
            $ref: '#/components/schemas/Trigger'
        favorites:
          type: array
          items:
            $ref: '#/components/schemas/Favorite'
        meals:
          type: array
          items:
            $ref: '#/components/schemas/Meal'
        milkBatches:
          type: array
          items:
            $ref: '#/components/schemas/MilkBatch'
        nursingFeeds:
          type: array
          items:
            $ref: '#/components/schemas/NursingFeed'
        bottleFeeds:
          type: array
          items:
            $ref: '#/components/schemas/BottleFeed'
        solidFeeds:
          type: array
          items:
            $ref: '#/components/schemas/SolidFeed'
        symptoms:
          type: array
          items:
            $ref: '#/components/schemas/Symptom'
        otherFactors:
          type: array
          items:
            $ref: '#/components/schemas/OtherFactor'
        badges:
          type: array
          items:
            $ref: '#/components/schemas/Badge'
      required:
      - babies
      - badges
      - bottleFeeds
      - favorites
      - meals
      - milkBatches
      - nursingFeeds
      - otherFactors
      - solidFeeds
      - symptoms
      - triggers
    ToneEnum:
      enum:
      - amber
      - rose
      - lilac
      - blue
      - teal
      - green
      - slate
      type: string
    Trigger:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 30
        keywords:
          type: array
          items:
            type: string
            maxLength: 60
          maxItems: 100
        icon:
          $ref: '#/components/schemas/IconEnum'
        tone:
          $ref: '#/components/schemas/ToneEnum'
        createdAt:
          type: string
          format: date-time
        isArchived:
          type: boolean
        isPinned:
          type: boolean
      required:
      - createdAt
      - icon
      - id
      - isArchived
      - isPinned
      - keywords
      - name
      - tone
    TriggerRequest:
      type: object
      description: |-
        Names its fields in camelCase in JSON, errors and the schema, and in snake_case in Python.

        Renaming the fields once is much cheaper than rewriting every key of a large response.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 30
        keywords:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 60
          maxItems: 100
        icon:
          $ref: '#/components/schemas/IconEnum'
        tone:
          $ref: '#/components/schemas/ToneEnum'
        createdAt:
          type: string
          format: date-time
        isArchived:
          type: boolean
        isPinned:
          type: boolean
      required:
      - createdAt
      - icon
      - id
      - isArchived
      - isPinned
      - keywords
      - name
      - tone
    TypeEnum:
      enum:
      - vaccine
      - teething
      - illness
      - developmental_leap
      - medication
      - other
      type: string
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
