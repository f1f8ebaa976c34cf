openapi: 3.0.3

info:
  title: Matjjang API
  version: 1.0.0
  description: The server enforces `security`, `x-required-role` and every schema in this file. An
    operation needs a bearer token unless it says otherwise.

security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      tags: [operations]
      operationId: getHealth
      summary: Liveness
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }

  /readyz:
    get:
      tags: [operations]
      operationId: getReadiness
      summary: Readiness, which needs the database
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }

  /auth/request-code:
    post:
      tags: [accounts]
      operationId: requestCode
      summary: Mail a sign-in code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string, maxLength: 254 }
                language:
                  type: string
                  enum: [en, ko]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /auth/verify:
    post:
      tags: [accounts]
      operationId: verifyCode
      summary: Exchange a code for tokens
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code]
              properties:
                email: { type: string, maxLength: 254 }
                code: { type: string, maxLength: 20 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        default: { $ref: '#/components/responses/Error' }

  /auth/refresh:
    post:
      tags: [accounts]
      operationId: refreshTokens
      summary: Exchange a refresh token for new tokens
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [refreshToken]
              properties:
                refreshToken: { type: string, maxLength: 2000 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenPair' }
        default: { $ref: '#/components/responses/Error' }

  /auth/sign-out:
    post:
      tags: [accounts]
      operationId: signOut
      summary: Revoke the session of a refresh token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [refreshToken]
              properties:
                refreshToken: { type: string, maxLength: 2000 }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /me:
    get:
      tags: [accounts]
      operationId: getAccount
      summary: The signed-in user
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      tags: [accounts]
      operationId: updateAccount
      summary: Change profile and settings
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [accounts]
      operationId: deleteAccount
      summary: Hide the account now and purge it in the nightly job
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /media:
    post:
      tags: [media]
      operationId: uploadPhoto
      summary: Store a JPEG or PNG of up to 10 MB
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Media' }
        default: { $ref: '#/components/responses/Error' }

  /media/{fileName}:
    get:
      tags: [media]
      operationId: getPhoto
      summary: A stored photo
      security: []
      parameters:
        - name: fileName
          in: path
          required: true
          schema: { type: string, pattern: '^[0-9a-f-]{36}\.jpg$' }
        - name: size
          in: query
          schema:
            type: string
            enum: [full, thumbnail]
      responses:
        '200':
          description: OK
          headers:
            Cache-Control:
              required: true
              schema: { type: string }
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }

  /home:
    get:
      tags: [recommendations]
      operationId: getHome
      summary: Everything on the Now tab
      description: Needs `lat` and `lng`, or `neighbourhood`.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - name: lat
          in: query
          schema: { $ref: '#/components/schemas/Latitude' }
        - name: lng
          in: query
          schema: { $ref: '#/components/schemas/Longitude' }
        - name: range
          in: query
          description: Defaults to 800.
          schema: { $ref: '#/components/schemas/RangeM' }
        - name: neighbourhood
          in: query
          description: Its centre replaces `lat` and `lng`.
          schema: { $ref: '#/components/schemas/Slug' }
        - name: utcOffsetMinutes
          in: query
          description: Defaults to 540 (Korea).
          schema: { type: integer, minimum: -720, maximum: 840 }
        - name: weatherCondition
          in: query
          schema: { $ref: '#/components/schemas/WeatherCondition' }
        - name: timeBand
          in: query
          schema: { $ref: '#/components/schemas/TimeBand' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Home' }
        default: { $ref: '#/components/responses/Error' }

  /dishes:
    get:
      tags: [recommendations]
      operationId: listDishes
      summary: The dish table
      security:
        - {}
        - bearerAuth: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [dishes]
                properties:
                  dishes:
                    type: array
                    items: { $ref: '#/components/schemas/Dish' }
        default: { $ref: '#/components/responses/Error' }

  /restaurants:
    get:
      tags: [recommendations]
      operationId: browseRestaurants
      summary: The community ranking in range
      security:
        - {}
        - bearerAuth: []
      parameters:
        - name: lat
          in: query
          schema: { $ref: '#/components/schemas/Latitude' }
        - name: lng
          in: query
          schema: { $ref: '#/components/schemas/Longitude' }
        - name: range
          in: query
          description: Defaults to 800.
          schema: { $ref: '#/components/schemas/RangeM' }
        - name: neighbourhood
          in: query
          description: Its centre replaces `lat` and `lng`.
          schema: { $ref: '#/components/schemas/Slug' }
        - name: category
          in: query
          schema: { $ref: '#/components/schemas/Category' }
        - name: dishId
          in: query
          schema: { $ref: '#/components/schemas/Slug' }
        - name: offset
          in: query
          schema: { type: integer, minimum: 0, maximum: 100000 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RestaurantPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [restaurants]
      operationId: createRestaurant
      summary: Add a restaurant
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RestaurantCreation' }
      responses:
        '201':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CreatedResource' }
        default: { $ref: '#/components/responses/Error' }

  /restaurants/{id}:
    get:
      tags: [restaurants]
      operationId: getRestaurant
      summary: Restaurant detail
      security:
        - {}
        - bearerAuth: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RestaurantDetail' }
        default: { $ref: '#/components/responses/Error' }

  /restaurant-duplicates:
    get:
      tags: [restaurants]
      operationId: listProbableDuplicates
      summary: Restaurants that a new one probably duplicates
      parameters:
        - name: name
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 100 }
        - name: lat
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Latitude' }
        - name: lng
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Longitude' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [restaurants]
                properties:
                  restaurants:
                    type: array
                    items: { $ref: '#/components/schemas/RestaurantSummary' }
        default: { $ref: '#/components/responses/Error' }

  /search:
    get:
      tags: [restaurants]
      operationId: searchRestaurants
      summary: Search names and dishes, nearby first
      security:
        - {}
        - bearerAuth: []
      parameters:
        - name: q
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 100 }
        - name: lat
          in: query
          schema: { $ref: '#/components/schemas/Latitude' }
        - name: lng
          in: query
          schema: { $ref: '#/components/schemas/Longitude' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [results]
                properties:
                  results:
                    type: array
                    items: { $ref: '#/components/schemas/SearchResult' }
        default: { $ref: '#/components/responses/Error' }

  /map:
    get:
      tags: [restaurants]
      operationId: listMapPins
      summary: At most 500 eligible restaurants, best first and spread over the box
      security:
        - {}
        - bearerAuth: []
      parameters:
        - name: bbox
          in: query
          required: true
          description: West, south, east, north.
          schema:
            type: array
            minItems: 4
            maxItems: 4
            items: { type: number, format: double, minimum: -180, maximum: 180 }
          explode: false
        - name: category
          in: query
          schema: { $ref: '#/components/schemas/Category' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [pins]
                properties:
                  pins:
                    type: array
                    items: { $ref: '#/components/schemas/MapPin' }
        default: { $ref: '#/components/responses/Error' }

  /neighbourhoods:
    get:
      tags: [restaurants]
      operationId: listNeighbourhoods
      summary: Neighbourhoods for the picker
      security:
        - {}
        - bearerAuth: []
      parameters:
        - name: q
          in: query
          schema: { type: string, maxLength: 100 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [neighbourhoods]
                properties:
                  neighbourhoods:
                    type: array
                    items: { $ref: '#/components/schemas/Neighbourhood' }
        default: { $ref: '#/components/responses/Error' }

  /favourites:
    get:
      tags: [restaurants]
      operationId: listFavourites
      summary: The user's favourites, newest first
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [restaurants]
                properties:
                  restaurants:
                    type: array
                    items: { $ref: '#/components/schemas/RestaurantSummary' }
        default: { $ref: '#/components/responses/Error' }

  /favourites/{id}:
    put:
      tags: [restaurants]
      operationId: addFavourite
      summary: Add a restaurant to the favourites
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [restaurants]
      operationId: removeFavourite
      summary: Remove a restaurant from the favourites
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /visits:
    get:
      tags: [ranking]
      operationId: listVisits
      summary: The user's ranked visits by position, then the unranked ones
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [visits]
                properties:
                  visits:
                    type: array
                    items: { $ref: '#/components/schemas/Visit' }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [ranking]
      operationId: createVisit
      summary: Register a visit
      description: Returns the existing visit, with the given fields applied, if the user has an active one.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitCreation' }
      responses:
        '201':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visit' }
        default: { $ref: '#/components/responses/Error' }

  /visits/{id}:
    patch:
      tags: [ranking]
      operationId: updateVisit
      summary: Edit the note, photo or dishes, in the visit's post too
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visit' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [ranking]
      operationId: removeVisit
      summary: Remove a visit and renumber the ranking
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: shouldAddFavourite
          in: query
          schema: { type: boolean }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /visits/{id}/position:
    put:
      tags: [ranking]
      operationId: updatePosition
      summary: Rank a visit between its adjacent visits
      description: 'Idempotent by `mutationId`: a repeat returns the first result.'
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PositionUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PositionResult' }
        default: { $ref: '#/components/responses/Error' }

  /comparisons:
    post:
      tags: [ranking]
      operationId: createComparison
      summary: Record which of two visited restaurants was better
      description: Idempotent by `id`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Comparison' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /imports:
    post:
      tags: [imports]
      operationId: createImport
      summary: Start an import job
      description:
        Takes one of `file` (a Google export), `text` (share text with a link) and `names` (one
        per line).
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [source]
              properties:
                source: { $ref: '#/components/schemas/ImportSource' }
                file: { type: string, format: binary }
                text: { type: string }
                names: { type: string }
      responses:
        '201':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CreatedResource' }
        default: { $ref: '#/components/responses/Error' }
    get:
      tags: [imports]
      operationId: listImports
      summary: The user's imports, newest first
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [imports]
                properties:
                  imports:
                    type: array
                    items: { $ref: '#/components/schemas/ImportSummary' }
        default: { $ref: '#/components/responses/Error' }

  /imports/{id}:
    get:
      tags: [imports]
      operationId: getImport
      summary: An import job with its items
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportJob' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [imports]
      operationId: deleteImport
      summary: Delete an import job and its unresolved items
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /imports/{id}/items:
    patch:
      tags: [imports]
      operationId: decideImportItems
      summary: Apply review decisions
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [decisions]
              properties:
                decisions:
                  type: array
                  maxItems: 10000
                  items: { $ref: '#/components/schemas/ImportDecision' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportChanges' }
        default: { $ref: '#/components/responses/Error' }

  /imports/{id}/accept-suggestions:
    post:
      tags: [imports]
      operationId: acceptImportSuggestions
      summary: Link every item that has exact coordinates and a single suggestion
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportChanges' }
        default: { $ref: '#/components/responses/Error' }

  /imports/{id}/confirm:
    post:
      tags: [imports]
      operationId: confirmImport
      summary: Add the selected items to the Unranked queue
      description: Idempotent. May be repeated on a done job for items that were selected later.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportResult' }
        default: { $ref: '#/components/responses/Error' }

  /imports/{id}/items/{index}/resolve:
    post:
      tags: [imports]
      operationId: resolveImportItem
      summary: Give a pending item its restaurant or pin
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: index
          in: path
          required: true
          schema: { type: integer, minimum: 0, maximum: 9999 }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ImportItemResolution' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [restaurantId]
                properties:
                  restaurantId: { type: string, format: uuid }
                  visitId: { type: string, format: uuid }
        default: { $ref: '#/components/responses/Error' }

  /pending-import-items:
    get:
      tags: [imports]
      operationId: listPendingImportItems
      summary: Confirmed items that still need a pin
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PendingImportItems' }
        default: { $ref: '#/components/responses/Error' }

  /pending-import-items/rematch:
    post:
      tags: [imports]
      operationId: rematchPendingImportItems
      summary: Match the pending items again and return those that remain
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PendingImportItems' }
        default: { $ref: '#/components/responses/Error' }

  /twins:
    get:
      tags: [social]
      operationId: getTwins
      summary: Similar users and the restaurants that they love
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SimilarityOverview' }
        default: { $ref: '#/components/responses/Error' }

  /users/{id}:
    get:
      tags: [social]
      operationId: getProfile
      summary: A user's profile
      security:
        - {}
        - bearerAuth: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }

  /users/{id}/follows:
    get:
      tags: [social]
      operationId: listFollows
      summary: A user's followers or followed users
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: relation
          in: query
          required: true
          schema:
            type: string
            enum: [followers, following]
        - name: cursor
          in: query
          schema: { type: string, maxLength: 200 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserPage' }
        default: { $ref: '#/components/responses/Error' }

  /follow-suggestions:
    get:
      tags: [social]
      operationId: listFollowSuggestions
      summary: Users to follow
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserPage' }
        default: { $ref: '#/components/responses/Error' }

  /follows/{id}:
    put:
      tags: [social]
      operationId: followUser
      summary: Follow a user
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [social]
      operationId: unfollowUser
      summary: Stop following a user
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /blocks:
    get:
      tags: [social]
      operationId: listBlockedUsers
      summary: Users whom the user has blocked
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [users]
                properties:
                  users:
                    type: array
                    items: { $ref: '#/components/schemas/UserSummary' }
        default: { $ref: '#/components/responses/Error' }

  /blocks/{id}:
    put:
      tags: [social]
      operationId: blockUser
      summary: Block a user, which hides each from the other
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [social]
      operationId: unblockUser
      summary: Unblock a user
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /feed:
    get:
      tags: [social]
      operationId: getFeed
      summary: Posts of the user, followed users and twins, newest first
      parameters:
        - name: cursor
          in: query
          schema: { type: string, maxLength: 200 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostPage' }
        default: { $ref: '#/components/responses/Error' }

  /restaurants/{id}/posts:
    get:
      tags: [social]
      operationId: listRestaurantPosts
      summary: A restaurant's posts, newest first
      security:
        - {}
        - bearerAuth: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: cursor
          in: query
          schema: { type: string, maxLength: 200 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostPage' }
        default: { $ref: '#/components/responses/Error' }

  /posts/{id}:
    delete:
      tags: [social]
      operationId: deletePost
      summary: Delete one's own post
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /posts/{id}/like:
    put:
      tags: [social]
      operationId: likePost
      summary: Like a post
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [social]
      operationId: unlikePost
      summary: Withdraw a like
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /posts/{id}/report:
    post:
      tags: [moderation]
      operationId: reportPost
      summary: Report a post, once per user
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [reason]
              properties:
                reason:
                  type: string
                  minLength: 1
                  maxLength: 300
                  description: A `PostReportReason`, or free text.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /restaurants/{id}/report:
    post:
      tags: [moderation]
      operationId: reportRestaurant
      summary: Report a problem with a restaurant
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [problem]
              properties:
                problem: { $ref: '#/components/schemas/RestaurantProblem' }
                duplicateId: { type: string, format: uuid }
                comment: { type: string, maxLength: 300 }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /moderation/queue:
    get:
      tags: [moderation]
      operationId: getModerationQueue
      summary: Open reports and duplicate candidates, oldest first
      x-required-role: moderator
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModerationQueue' }
        default: { $ref: '#/components/responses/Error' }

  /moderation/posts/{id}/hide:
    post:
      tags: [moderation]
      operationId: hidePost
      summary: Hide a post and resolve its reports
      x-required-role: moderator
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /moderation/posts/{id}/dismiss:
    post:
      tags: [moderation]
      operationId: dismissPostReports
      summary: Resolve a post's reports and keep it
      x-required-role: moderator
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /moderation/restaurant-reports/{id}/dismiss:
    post:
      tags: [moderation]
      operationId: dismissRestaurantReport
      summary: Resolve a restaurant report
      x-required-role: moderator
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /moderation/duplicate-candidates/{id}/dismiss:
    post:
      tags: [moderation]
      operationId: dismissDuplicateCandidate
      summary: Mark two restaurants as distinct
      x-required-role: moderator
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /moderation/merge:
    get:
      tags: [moderation]
      operationId: previewMerge
      summary: What a merge would change
      x-required-role: moderator
      parameters:
        - name: survivorId
          in: query
          required: true
          schema: { type: string, format: uuid }
        - name: duplicateId
          in: query
          required: true
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MergePreview' }
        default: { $ref: '#/components/responses/Error' }
    post:
      tags: [moderation]
      operationId: mergeRestaurants
      summary: Merge a duplicate into the survivor
      x-required-role: moderator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MergeRequest' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /moderation/restaurants/{id}:
    patch:
      tags: [moderation]
      operationId: correctRestaurant
      summary: Correct, close or reopen a restaurant
      x-required-role: moderator
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RestaurantCorrection' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /moderation/suspensions:
    get:
      tags: [moderation]
      operationId: listSuspensions
      summary: Suspended users, most recent first
      x-required-role: moderator
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [suspensions]
                properties:
                  suspensions:
                    type: array
                    items: { $ref: '#/components/schemas/Suspension' }
        default: { $ref: '#/components/responses/Error' }

  /moderation/suspensions/{id}:
    put:
      tags: [moderation]
      operationId: suspendUser
      summary: Suspend a user
      x-required-role: moderator
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
    delete:
      tags: [moderation]
      operationId: reinstateUser
      summary: End a suspension
      x-required-role: moderator
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
  responses:
    Error:
      description: A coded error
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          type: string
          description: Technical English for developers. The app words an error by its code.

    ErrorCode:
      type: string
      enum:
        - invalid_request
        - body_too_large
        - unauthenticated
        - forbidden
        - not_found
        - unavailable
        - internal_error
        - invalid_email
        - code_requested_too_soon
        - too_many_code_requests
        - code_incorrect
        - code_expired
        - too_many_code_attempts
        - mail_unavailable
        - account_suspended
        - invalid_nickname
        - photo_unsupported
        - photo_too_large
        - photo_not_found
        - media_unavailable
        - invalid_restaurant_name
        - restaurant_not_found
        - restaurant_limit_reached
        - neighbourhood_not_found
        - neighbourhood_name_required
        - dish_not_found
        - visit_not_found
        - visit_removed
        - user_not_found
        - post_not_found
        - report_not_found
        - invalid_merge
        - import_not_found
        - import_too_large
        - import_limit_reached
        - import_not_in_review
        - import_item_not_found
        - import_position_required

    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }

    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }

    Coordinate:
      type: object
      required: [lat, lng]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }

    Slug:
      type: string
      minLength: 1
      maxLength: 64
      description: The id of a dish (`kalguksu`) or a neighbourhood (`euljiro`).

    RangeM:
      type: integer
      enum: [400, 800, 1500, 3000]

    LocalizedName:
      type: object
      required: [en, ko]
      properties:
        en: { type: string }
        ko: { type: string }

    Category:
      type: string
      enum:
        - korean
        - noodles
        - meat
        - seafood
        - chinese
        - japanese
        - izakaya
        - bar
        - cafe
        - western
        - other

    WeatherCondition:
      type: string
      enum: [snow, rain, cold, hot, clear]

    TimeBand:
      type: string
      enum: [morning, lunch, afternoon, dinner, late]

    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }

    TokenPair:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }

    SignInResult:
      type: object
      required: [accessToken, refreshToken, user]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        user: { $ref: '#/components/schemas/Account' }

    Account:
      type: object
      description: The signed-in user.
      required:
        - id
        - email
        - nickname
        - role
        - defaultRangeM
        - shouldPostByDefault
        - hasAcceptedRules
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        nickname: { type: string }
        avatarUrl: { type: string }
        role:
          type: string
          enum: [diner, moderator]
        defaultRangeM: { $ref: '#/components/schemas/RangeM' }
        shouldPostByDefault: { type: boolean }
        hasAcceptedRules:
          type: boolean
          description: False until the first sign-in has chosen a nickname and accepted the community rules.

    AccountUpdate:
      type: object
      properties:
        nickname:
          type: string
          maxLength: 100
          description: 2 to 20 characters after trimming.
        avatarUrl:
          type: string
          maxLength: 100
          description: An empty string removes the avatar.
        defaultRangeM: { $ref: '#/components/schemas/RangeM' }
        shouldPostByDefault: { type: boolean }
        hasAcceptedRules: { type: boolean }

    UserSummary:
      type: object
      required: [id, nickname]
      properties:
        id: { type: string, format: uuid }
        nickname: { type: string }
        avatarUrl: { type: string }

    Media:
      type: object
      required: [url]
      properties:
        url: { type: string, description: A path on this server. }

    NeighbourhoodSummary:
      type: object
      required: [id, name]
      properties:
        id: { $ref: '#/components/schemas/Slug' }
        name: { $ref: '#/components/schemas/LocalizedName' }

    Neighbourhood:
      type: object
      required: [id, name, city, lat, lng]
      properties:
        id: { $ref: '#/components/schemas/Slug' }
        name: { $ref: '#/components/schemas/LocalizedName' }
        city: { $ref: '#/components/schemas/LocalizedName' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }

    DishSummary:
      type: object
      required: [id, name, category]
      properties:
        id: { $ref: '#/components/schemas/Slug' }
        name: { $ref: '#/components/schemas/LocalizedName' }
        category: { $ref: '#/components/schemas/Category' }

    Dish:
      type: object
      required: [id, name, category, aliases]
      properties:
        id: { $ref: '#/components/schemas/Slug' }
        name: { $ref: '#/components/schemas/LocalizedName' }
        category: { $ref: '#/components/schemas/Category' }
        aliases:
          type: array
          items: { type: string }

    DishTag:
      type: object
      required: [dish, count]
      properties:
        dish: { $ref: '#/components/schemas/DishSummary' }
        count: { type: integer }

    RestaurantSummary:
      type: object
      required:
        - id
        - name
        - category
        - lat
        - lng
        - address
        - neighbourhood
        - rankerCount
        - isClosed
        - isPublic
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        address: { type: string }
        neighbourhood: { $ref: '#/components/schemas/NeighbourhoodSummary' }
        neighbourhoodRank:
          type: integer
          description: Present for an eligible restaurant, except in personal rankings and posts.
        rankerCount: { type: integer }
        isClosed: { type: boolean }
        isPublic:
          type: boolean
          description:
            False for an imported restaurant that nobody has ranked. `name` is then the viewer's
            own wording.
        photoUrl:
          type: string
          description: The viewer's own photo, or one from a visible post.

    RestaurantDetail:
      type: object
      required:
        - id
        - summary
        - elo
        - comparisonCount
        - rankerCount
        - missingRankerCount
        - dishTags
        - isFavourite
        - similarUserRankings
        - postCount
      properties:
        id:
          type: string
          format: uuid
          description: Differs from the requested id after a merge.
        summary: { $ref: '#/components/schemas/RestaurantSummary' }
        elo: { type: number, format: double }
        comparisonCount: { type: integer }
        rankerCount: { type: integer }
        missingRankerCount:
          type: integer
          description: Rankers still needed for a public rank.
        categoryRank: { type: integer, description: Within the city. }
        dishTags:
          type: array
          items: { $ref: '#/components/schemas/DishTag' }
        isFavourite: { type: boolean }
        similarUserRankings:
          type: array
          items: { $ref: '#/components/schemas/SimilarUserRanking' }
        postCount: { type: integer }

    SimilarUserRanking:
      type: object
      required: [user, score, overlap, position]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        score: { type: number, format: double }
        overlap: { type: integer }
        position: { type: integer }

    RestaurantCreation:
      type: object
      required: [name, category, lat, lng, address]
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        category: { $ref: '#/components/schemas/Category' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        address: { type: string, maxLength: 200 }
        neighbourhoodName:
          type: string
          maxLength: 50
          description: Needed only after `neighbourhood_name_required`.

    RestaurantPage:
      type: object
      required: [restaurants]
      properties:
        restaurants:
          type: array
          items: { $ref: '#/components/schemas/RestaurantSummary' }
        nextOffset: { type: integer }

    SearchResult:
      type: object
      required: [restaurant, isNearby]
      properties:
        restaurant: { $ref: '#/components/schemas/RestaurantSummary' }
        isNearby: { type: boolean }
        matchedDish: { $ref: '#/components/schemas/DishSummary' }

    MapPin:
      type: object
      required:
        - id
        - name
        - category
        - lat
        - lng
        - neighbourhood
        - neighbourhoodRank
        - rankerCount
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        neighbourhood: { $ref: '#/components/schemas/NeighbourhoodSummary' }
        neighbourhoodRank: { type: integer }
        rankerCount: { type: integer }

    Reason:
      type: object
      description: '`weatherCondition` is present only when a weather rule matched.'
      required: [timeBand]
      properties:
        weatherCondition: { $ref: '#/components/schemas/WeatherCondition' }
        timeBand: { $ref: '#/components/schemas/TimeBand' }

    Recommendation:
      type: object
      required: [dishId, dish, restaurant, reason, similarUserCount]
      properties:
        dishId: { $ref: '#/components/schemas/Slug' }
        dish: { $ref: '#/components/schemas/DishSummary' }
        restaurant: { $ref: '#/components/schemas/RestaurantSummary' }
        reason: { $ref: '#/components/schemas/Reason' }
        viewerPosition: { type: integer }
        similarUserCount: { type: integer, description: Taste twins who love the restaurant. }

    PersonalRecommendation:
      type: object
      required: [restaurant, relation]
      properties:
        restaurant: { $ref: '#/components/schemas/RestaurantSummary' }
        relation:
          type: string
          enum: [ranked, unranked, favourite]
        viewerPosition: { type: integer }
        dish: { $ref: '#/components/schemas/DishSummary' }
        reason: { $ref: '#/components/schemas/Reason' }

    Situation:
      type: object
      description: What the recommendations were chosen for.
      required: [time, timeBand, currentTimeBand, isOvernight, expiresAt]
      properties:
        time: { type: string, format: date-time }
        timeBand: { $ref: '#/components/schemas/TimeBand' }
        currentTimeBand:
          description: The band without the override.
          allOf: [{ $ref: '#/components/schemas/TimeBand' }]
        isOvernight: { type: boolean, description: 'The morning band, before 05:00.' }
        expiresAt: { type: string, format: date-time, description: When the band changes. }
        weatherCondition: { $ref: '#/components/schemas/WeatherCondition' }
        observedWeatherCondition:
          description: The condition without the override. `temperatureC` belongs to it.
          allOf: [{ $ref: '#/components/schemas/WeatherCondition' }]
        temperatureC: { type: number, format: double }
        weatherAttribution: { type: string }

    Home:
      type: object
      required:
        - origin
        - rangeM
        - situation
        - topRestaurants
        - recommendations
        - otherRecommendations
        - personalRecommendations
        - neighbourhoodDishes
      properties:
        origin: { $ref: '#/components/schemas/Coordinate' }
        rangeM: { $ref: '#/components/schemas/RangeM' }
        neighbourhood: { $ref: '#/components/schemas/NeighbourhoodSummary' }
        situation: { $ref: '#/components/schemas/Situation' }
        topRestaurants:
          type: array
          items: { $ref: '#/components/schemas/RestaurantSummary' }
        recommendations:
          type: array
          items: { $ref: '#/components/schemas/Recommendation' }
        otherRecommendations:
          type: array
          description: The pages that "Show others" steps through.
          items:
            type: array
            items: { $ref: '#/components/schemas/Recommendation' }
        personalRecommendations:
          type: array
          items: { $ref: '#/components/schemas/PersonalRecommendation' }
        neighbourhoodDishes:
          type: array
          items: { $ref: '#/components/schemas/DishSummary' }

    Visit:
      type: object
      required: [id, restaurant, status, note, memo, dishIds, hasPost, createdAt]
      properties:
        id: { type: string, format: uuid }
        restaurant: { $ref: '#/components/schemas/RestaurantSummary' }
        status:
          type: string
          enum: [unranked, ranked]
        position: { type: integer }
        note: { type: string }
        photoUrl: { type: string }
        memo:
          type: string
          description: Imported with the restaurant. Never published.
        dishIds:
          type: array
          items: { $ref: '#/components/schemas/Slug' }
        hasPost: { type: boolean }
        createdAt: { type: string, format: date-time }

    VisitCreation:
      type: object
      required: [restaurantId]
      properties:
        restaurantId: { type: string, format: uuid }
        dishIds:
          type: array
          maxItems: 10
          uniqueItems: true
          items: { $ref: '#/components/schemas/Slug' }
        note: { type: string, maxLength: 300 }
        photoUrl:
          type: string
          maxLength: 100
          description: A `url` that `POST /media` returned to this user.

    VisitUpdate:
      type: object
      properties:
        dishIds:
          type: array
          maxItems: 10
          uniqueItems: true
          items: { $ref: '#/components/schemas/Slug' }
        note: { type: string, maxLength: 300 }
        photoUrl:
          type: string
          maxLength: 100
          description: An empty string removes the photo.

    PositionUpdate:
      type: object
      required: [mutationId, fallbackIndex, shouldCreatePost]
      properties:
        mutationId: { type: string, format: uuid }
        previousVisitId:
          type: string
          format: uuid
          nullable: true
          description: Null means first.
        nextVisitId: { type: string, format: uuid, nullable: true }
        fallbackIndex:
          type: integer
          minimum: 0
          description: Zero-based. Used, clamped, when both adjacent visits are gone.
        shouldCreatePost: { type: boolean }
        dishIds:
          type: array
          maxItems: 10
          uniqueItems: true
          items: { $ref: '#/components/schemas/Slug' }
        restaurantName:
          type: string
          minLength: 1
          maxLength: 100
          description: The public name, when this is the first ranking of an imported restaurant.
        restaurantCategory: { $ref: '#/components/schemas/Category' }

    PositionResult:
      type: object
      required: [position, earnedBadges]
      properties:
        position: { type: integer }
        earnedBadges:
          type: array
          items: { $ref: '#/components/schemas/Badge' }

    Comparison:
      type: object
      required: [id, winnerId, loserId, tie]
      properties:
        id: { type: string, format: uuid }
        winnerId: { type: string, format: uuid, description: A restaurant id. }
        loserId: { type: string, format: uuid, description: A restaurant id. }
        tie: { type: boolean }

    Badge:
      type: object
      required: [type, rankedCount, requiredCount]
      properties:
        type:
          type: string
          enum: [neighbourhood_master, category_ambassador, first_ten]
        neighbourhood: { $ref: '#/components/schemas/NeighbourhoodSummary' }
        category: { $ref: '#/components/schemas/Category' }
        rankedCount: { type: integer }
        requiredCount: { type: integer }
        earnedAt: { type: string, format: date-time }

    SimilarUser:
      type: object
      required: [user, score, overlap, isFollowing]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        score:
          type: number
          format: double
          description: The raw agreement rate.
        overlap: { type: integer }
        topRestaurantName: { type: string }
        isFollowing: { type: boolean }

    SimilarityOverview:
      type: object
      required: [rankedCount, requiredRankedCount, similarUsers, preferredRestaurants]
      properties:
        rankedCount: { type: integer }
        requiredRankedCount: { type: integer }
        similarUsers:
          type: array
          items: { $ref: '#/components/schemas/SimilarUser' }
        preferredRestaurants:
          type: array
          items: { $ref: '#/components/schemas/PreferredRestaurant' }

    PreferredRestaurant:
      type: object
      required: [restaurant, similarUserCount]
      properties:
        restaurant: { $ref: '#/components/schemas/RestaurantSummary' }
        similarUserCount: { type: integer }

    RankedRestaurant:
      type: object
      required: [restaurant, position]
      properties:
        restaurant: { $ref: '#/components/schemas/RestaurantSummary' }
        position: { type: integer }

    SharedRestaurant:
      type: object
      required: [restaurant, viewerPosition, userPosition]
      properties:
        restaurant: { $ref: '#/components/schemas/RestaurantSummary' }
        viewerPosition: { type: integer }
        userPosition: { type: integer }

    TasteComparison:
      type: object
      required: [overlap, agreements, differences]
      properties:
        overlap: { type: integer }
        score:
          type: number
          format: double
          description: Absent below the minimum overlap.
        agreements:
          type: array
          items: { $ref: '#/components/schemas/SharedRestaurant' }
        differences:
          type: array
          items: { $ref: '#/components/schemas/SharedRestaurant' }

    Profile:
      type: object
      required:
        - user
        - rankedCount
        - followerCount
        - followingCount
        - isFollowing
        - badges
        - topRestaurants
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        rankedCount: { type: integer }
        followerCount: { type: integer }
        followingCount: { type: integer }
        isFollowing: { type: boolean }
        badges:
          type: array
          description: Earned first, then locked by progress.
          items: { $ref: '#/components/schemas/Badge' }
        topRestaurants:
          type: array
          items: { $ref: '#/components/schemas/RankedRestaurant' }
        tasteComparison: { $ref: '#/components/schemas/TasteComparison' }

    UserListItem:
      type: object
      required: [user, rankedCount, isFollowing]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        rankedCount: { type: integer }
        isFollowing: { type: boolean }

    UserPage:
      type: object
      required: [users]
      properties:
        users:
          type: array
          items: { $ref: '#/components/schemas/UserListItem' }
        nextCursor: { type: string }

    Post:
      type: object
      required: [id, author, restaurant, position, text, likeCount, isLiked, createdAt]
      properties:
        id: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/UserSummary' }
        restaurant: { $ref: '#/components/schemas/RestaurantSummary' }
        position: { type: integer, description: The position that the author gave. }
        text: { type: string }
        photoUrl: { type: string }
        likeCount: { type: integer }
        isLiked: { type: boolean }
        createdAt: { type: string, format: date-time }

    PostPage:
      type: object
      required: [posts]
      properties:
        posts:
          type: array
          items: { $ref: '#/components/schemas/Post' }
        nextCursor: { type: string }

    PostReportReason:
      type: string
      enum: [spam, offensive, privacy, other]

    RestaurantProblem:
      type: string
      enum: [duplicate, closed, wrong_pin]

    ReportedPost:
      type: object
      required:
        - postId
        - author
        - restaurantName
        - text
        - reasons
        - reportCount
        - firstReportedAt
      properties:
        postId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/UserSummary' }
        restaurantName: { type: string }
        text: { type: string }
        photoUrl: { type: string }
        reasons:
          type: array
          items: { type: string }
        reportCount: { type: integer }
        firstReportedAt: { type: string, format: date-time }

    RestaurantReport:
      type: object
      required: [id, restaurant, problem, comment, createdAt]
      properties:
        id: { type: string, format: uuid }
        restaurant: { $ref: '#/components/schemas/RestaurantSummary' }
        problem: { $ref: '#/components/schemas/RestaurantProblem' }
        comment: { type: string }
        duplicate: { $ref: '#/components/schemas/RestaurantSummary' }
        createdAt: { type: string, format: date-time }

    DuplicateCandidate:
      type: object
      required: [id, restaurant, duplicate]
      properties:
        id: { type: string, format: uuid }
        restaurant: { $ref: '#/components/schemas/RestaurantSummary' }
        duplicate: { $ref: '#/components/schemas/RestaurantSummary' }

    ModerationQueue:
      type: object
      description: Each list holds its 50 oldest items. The counts cover all open items.
      required:
        - reportedPosts
        - restaurantReports
        - duplicateCandidates
        - reportedPostCount
        - restaurantReportCount
        - duplicateCandidateCount
      properties:
        reportedPostCount: { type: integer }
        restaurantReportCount: { type: integer }
        duplicateCandidateCount: { type: integer }
        reportedPosts:
          type: array
          items: { $ref: '#/components/schemas/ReportedPost' }
        restaurantReports:
          type: array
          items: { $ref: '#/components/schemas/RestaurantReport' }
        duplicateCandidates:
          type: array
          items: { $ref: '#/components/schemas/DuplicateCandidate' }

    Suspension:
      type: object
      required: [user, suspendedAt]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        suspendedAt: { type: string, format: date-time }

    MergeRequest:
      type: object
      required: [survivorId, duplicateId]
      properties:
        survivorId: { type: string, format: uuid }
        duplicateId: { type: string, format: uuid }

    MergePreview:
      type: object
      required:
        - survivor
        - duplicate
        - movedVisitCount
        - movedComparisonCount
        - movedFavouriteCount
        - sharedRankerCount
        - voidedComparisonCount
        - resultingRankerCount
      properties:
        survivor: { $ref: '#/components/schemas/RestaurantSummary' }
        duplicate: { $ref: '#/components/schemas/RestaurantSummary' }
        movedVisitCount: { type: integer }
        movedComparisonCount: { type: integer }
        movedFavouriteCount: { type: integer }
        sharedRankerCount: { type: integer }
        voidedComparisonCount: { type: integer }
        resultingRankerCount: { type: integer }

    RestaurantCorrection:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        category: { $ref: '#/components/schemas/Category' }
        address: { type: string, maxLength: 200 }
        position: { $ref: '#/components/schemas/Coordinate' }
        isClosed: { type: boolean }

    ImportSource:
      type: string
      enum: [naver, kakao, google]

    ImportStatus:
      type: string
      enum: [parsing, review, done, failed]

    ImportErrorCode:
      type: string
      enum:
        - unsupported_link
        - private_list
        - single_place_link
        - provider_refused
        - provider_unavailable
        - unsupported_format
        - labeled_places
        - not_utf8
        - unsupported_separator
        - too_large
        - too_many_items
        - interrupted

    ImportItem:
      type: object
      description: '`lat` and `lng` are exact. `approximatePosition` only centres the pin map.'
      required: [index, name, address, matchStatus, suggestionIds, isSelected, isConfirmed]
      properties:
        index: { type: integer }
        name: { type: string }
        address: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        approximatePosition: { $ref: '#/components/schemas/Coordinate' }
        matchStatus:
          type: string
          enum: [matched, new, unmatched]
        matchId:
          type: string
          format: uuid
          description: A key of the response's `restaurants`.
        suggestionIds:
          type: array
          items: { type: string, format: uuid }
        isSelected: { type: boolean }
        exclusionReason:
          type: string
          enum: [closed, non_food, address_only]
        isConfirmed:
          type: boolean
          description: True once the item has a visit or waits for its pin.

    ImportSummary:
      type: object
      required: [id, source, status, title, itemCount, unresolvedCount, createdAt]
      properties:
        id: { type: string, format: uuid }
        source: { $ref: '#/components/schemas/ImportSource' }
        status: { $ref: '#/components/schemas/ImportStatus' }
        errorCode: { $ref: '#/components/schemas/ImportErrorCode' }
        title: { type: string }
        itemCount: { type: integer }
        unresolvedCount: { type: integer }
        createdAt: { type: string, format: date-time }

    ImportJob:
      type: object
      required:
        - id
        - source
        - status
        - title
        - processedCount
        - totalCount
        - skippedCount
        - items
        - restaurants
      properties:
        id: { type: string, format: uuid }
        source: { $ref: '#/components/schemas/ImportSource' }
        status: { $ref: '#/components/schemas/ImportStatus' }
        errorCode: { $ref: '#/components/schemas/ImportErrorCode' }
        title: { type: string }
        processedCount: { type: integer }
        totalCount: { type: integer, description: 0 while unknown. }
        skippedCount: { type: integer }
        items:
          type: array
          items: { $ref: '#/components/schemas/ImportItem' }
        restaurants:
          type: array
          description: Every restaurant that `items` names.
          items: { $ref: '#/components/schemas/RestaurantSummary' }

    ImportDecision:
      type: object
      required: [index, action]
      properties:
        index: { type: integer, minimum: 0 }
        action:
          type: string
          description:
            '`link` needs `restaurantId`, `pin` needs `position`. `unlink` undoes a match or
            rejects the suggestions.'
          enum: [select, deselect, link, unlink, pin]
        restaurantId: { type: string, format: uuid }
        position: { $ref: '#/components/schemas/Coordinate' }

    ImportChanges:
      type: object
      description: The items that changed, and the restaurants that they name.
      required: [items, restaurants]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ImportItem' }
        restaurants:
          type: array
          items: { $ref: '#/components/schemas/RestaurantSummary' }

    ImportResult:
      type: object
      required: [addedCount, createdRestaurantCount, alreadyPresentCount, pendingCount]
      properties:
        addedCount: { type: integer }
        createdRestaurantCount: { type: integer }
        alreadyPresentCount: { type: integer }
        pendingCount:
          type: integer
          description: Confirmed items that still need a pin.

    PendingImportItem:
      type: object
      required: [importId, item]
      properties:
        importId: { type: string, format: uuid }
        item: { $ref: '#/components/schemas/ImportItem' }

    PendingImportItems:
      type: object
      required: [items, restaurants]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/PendingImportItem' }
        restaurants:
          type: array
          items: { $ref: '#/components/schemas/RestaurantSummary' }

    ImportItemResolution:
      type: object
      description: Either `restaurantId` or `position`.
      properties:
        restaurantId: { type: string, format: uuid }
        position: { $ref: '#/components/schemas/Coordinate' }
        neighbourhoodName: { type: string, maxLength: 50 }
        isFavouriteOnly:
          type: boolean
          description: Saves a favourite instead of a visit.

    CreatedResource:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
