paths:
  /users:
    get:
      operationId: listUsers
      summary: Users by name. The search covers names and e-mail addresses.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/SearchFilter'
        - { name: role, in: query, schema: { $ref: '#/components/schemas/Role' } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/UserStatus' } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of users.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserList' }
    post:
      operationId: createUser
      summary: Adds a user. Without a password, an invitation is issued.
      x-access: [admin]
      x-skip-idempotency: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserInput' }
      responses:
        '201':
          description: The new user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
  /users/{id}:
    get:
      operationId: getUser
      summary: One user.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
    put:
      operationId: updateUser
      summary: Edits a user, with effect from their next request. The last admin keeps the role.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: The edited user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
  /users/{id}/deactivate:
    post:
      operationId: deactivateUser
      summary: Ends a user's sessions and password links. The last admin is refused.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The deactivated user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
  /users/{id}/reactivate:
    post:
      operationId: reactivateUser
      summary: Lets a user sign in again, unless their linked person is deactivated.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The reactivated user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
  /users/{id}/password-link:
    post:
      operationId: issuePasswordLink
      summary: Issues a new invitation, or a reset link for a user who has a password. Earlier links end.
      x-access: [admin]
      x-skip-idempotency: true
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PasswordLink' }
  /host-candidates:
    get:
      operationId: listHostCandidates
      summary: Active people, by name, who have no user and an e-mail address that nobody else has.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/SiteFilter'
        - $ref: '#/components/parameters/SearchFilter'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of people.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HostCandidateList' }
  /host-invitations:
    post:
      operationId: inviteHosts
      summary: Adds a host for each of at most 5,000 candidates, and e-mails the invitations.
      x-access: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HostInvitationInput' }
      responses:
        '200':
          description: How many people were invited.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HostInvitationResult' }
  /auth/forgot-password:
    post:
      operationId: requestPasswordReset
      summary: E-mails a reset link. The answer is the same whether or not the account exists.
      x-access: [public]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetInput' }
      responses:
        '204': { description: The request was taken. }
  /auth/check-password-token:
    post:
      operationId: checkPasswordToken
      summary: Names the account of an invitation or reset token, without using the token.
      x-access: [public]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordTokenInput' }
      responses:
        '200':
          description: The token's account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PasswordTokenAccount' }
  /auth/set-password:
    post:
      operationId: setPassword
      summary: Uses an invitation or reset token, and ends the account's sessions and other tokens.
      x-access: [public]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SetPasswordInput' }
      responses:
        '204': { description: The account has the new password. }
  /me/password:
    put:
      operationId: changePassword
      summary: Changes the caller's password and ends their other sessions.
      x-access: [admin, operator, hr, host]
      x-skip-idempotency: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChangePasswordInput' }
      responses:
        '204': { description: The caller has the new password. }
  /me/phone:
    put:
      operationId: updateOwnPhone
      summary: Sets the number at which the caller gets SMS. A blank number removes it.
      x-access: [admin, operator, hr, host]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OwnPhoneInput' }
      responses:
        '204': { description: The number is stored. }
components:
  schemas:
    UserSiteIds:
      type: array
      description: An admin has every site, whatever this holds. If empty, the linked person's site is used.
      maxItems: 1000
      uniqueItems: true
      items: { type: string, format: uuid }
    UserInput:
      type: object
      required: [email, role]
      properties:
        id: { type: string, format: uuid }
        email: { type: string, format: email }
        role: { $ref: '#/components/schemas/Role' }
        siteIds: { $ref: '#/components/schemas/UserSiteIds' }
        personId: { type: string, format: uuid }
        displayName:
          type: string
          maxLength: 200
          description: Defaults to the person's name, or else the e-mail address before the @.
        phone: { type: string, maxLength: 40 }
        password: { type: string, maxLength: 200 }
    UserUpdate:
      type: object
      required: [email, role, siteIds, displayName, version]
      properties:
        email: { type: string, format: email }
        role: { $ref: '#/components/schemas/Role' }
        siteIds: { $ref: '#/components/schemas/UserSiteIds' }
        personId: { type: string, format: uuid }
        displayName: { type: string, minLength: 1, maxLength: 200 }
        phone: { type: string, maxLength: 40 }
        version: { $ref: '#/components/schemas/Version' }
    UserStatus: { type: string, enum: [active, invited, deactivated] }
    User:
      type: object
      required: [id, orgId, email, displayName, role, siteIds, status, version]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        siteIds: { $ref: '#/components/schemas/UserSiteIds' }
        personId: { type: string, format: uuid }
        personName: { type: string }
        phone: { type: string }
        status: { $ref: '#/components/schemas/UserStatus' }
        invitationExpiresAt:
          type: string
          format: date-time
          description: Set while an invited user has a link that works.
        invitation: { $ref: '#/components/schemas/PasswordLink' }
        version: { $ref: '#/components/schemas/Version' }
    UserList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/User' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    PasswordLink:
      type: object
      description: Sent once, in the response that issues it. The server keeps only its token's hash.
      required: [url, expiresAt, isEmailQueued]
      properties:
        url: { type: string }
        expiresAt: { type: string, format: date-time }
        isEmailQueued: { type: boolean, description: False when the server has no SMTP settings. }
    HostCandidate:
      type: object
      required: [id, fullName, email]
      properties:
        id: { type: string, format: uuid }
        fullName: { type: string }
        email: { type: string }
    HostCandidateList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/HostCandidate' } }
        totalCount: { type: integer, description: Set on the first page of a list without a search. }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    HostInvitationInput:
      type: object
      description: Has either `personIds` or `includesEveryone`.
      properties:
        personIds:
          { type: array, minItems: 1, maxItems: 5000, uniqueItems: true, items: { type: string, format: uuid } }
        includesEveryone: { type: boolean }
        siteId: { type: string, format: uuid, description: Limits the candidates to one site. }
    HostInvitationResult:
      type: object
      required: [invitedCount, skippedCount]
      properties:
        invitedCount: { type: integer }
        skippedCount:
          type: integer
          description: How many of `personIds` are not candidates.
    PasswordResetInput:
      type: object
      required: [email]
      properties:
        email: { type: string, format: email }
    PasswordTokenInput:
      type: object
      required: [token]
      properties:
        token: { type: string, maxLength: 200 }
    PasswordTokenAccount:
      type: object
      required: [email, displayName, organisationName, isInvitation]
      properties:
        email: { type: string }
        displayName: { type: string }
        organisationName: { type: string }
        isInvitation: { type: boolean }
    SetPasswordInput:
      type: object
      required: [token, password]
      properties:
        token: { type: string, maxLength: 200 }
        password: { type: string, maxLength: 200 }
    ChangePasswordInput:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, minLength: 1, maxLength: 200 }
        newPassword: { type: string, maxLength: 200 }
    OwnPhoneInput:
      type: object
      required: [phone]
      properties:
        phone: { type: string, maxLength: 40 }
