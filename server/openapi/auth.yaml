paths:
  /auth/login:
    post:
      operationId: signIn
      summary: Starts a session. Bad credentials get 401, and repeated failures 429.
      x-access: [public]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInInput' }
      responses:
        '200':
          description: The session token and its user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
  /auth/logout:
    post:
      operationId: signOut
      summary: Ends the caller's session.
      x-access: [admin, operator, hr, host]
      x-skip-idempotency: true
      responses:
        '204': { description: The session has ended. }
  /me:
    get:
      operationId: getProfile
      summary: The caller, with their organisation and sites.
      x-access: [admin, operator, hr, host]
      responses:
        '200':
          description: The caller's profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
components:
  schemas:
    SignInInput:
      type: object
      required: [email, password]
      properties:
        email: { type: string, minLength: 1, maxLength: 254 }
        password: { type: string, minLength: 1, maxLength: 200 }
    SignInResult:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/SessionUser' }
    SessionUser:
      type: object
      required: [id, orgId, email, displayName, role, siteIds]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        personId: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        siteIds: { type: array, items: { type: string, format: uuid } }
    Profile:
      type: object
      required: [user, organisation, sites]
      properties:
        user: { $ref: '#/components/schemas/SessionUser' }
        organisation: { $ref: '#/components/schemas/ProfileOrganisation' }
        sites: { type: array, items: { $ref: '#/components/schemas/ProfileSite' } }
    ProfileOrganisation:
      type: object
      required: [id, name, edition, deployment, timezone, currentTime]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        edition: { $ref: '#/components/schemas/Edition' }
        deployment: { $ref: '#/components/schemas/Deployment' }
        timezone: { type: string }
        currentTime:
          type: string
          format: date-time
          description: The server's time, with the organisation's UTC offset.
    ProfileSite:
      type: object
      required: [id, name, lat, lng, timezone, currentDate, utcOffsetMin]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        lat: { type: number }
        lng: { type: number }
        timezone: { type: string }
        countryCode: { type: string }
        currentDate: { type: string, format: date }
        utcOffsetMin: { type: integer }
