paths:
  /people/{id}/credentials:
    post:
      operationId: enrolCredential
      summary: Gives a person a card, a biometric template reference or a generated PIN.
      description: |
        A new PIN revokes the person's previous one. It is in the first response only: a repeat with
        the same `Idempotency-Key` gets the credential without `pin`.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CredentialInput' }
      responses:
        '201':
          description: The active credential.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PersonCredential' }
  /credentials/{id}/suspend:
    post:
      operationId: suspendCredential
      summary: Denies a credential until it is reactivated.
      x-access: [admin, operator]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The suspended credential.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PersonCredential' }
  /credentials/{id}/reactivate:
    post:
      operationId: reactivateCredential
      summary: Ends a credential's suspension.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The active credential.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PersonCredential' }
  /credentials/{id}/revoke:
    post:
      operationId: revokeCredential
      summary: Denies a credential for good. Its value can then be enrolled again.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The revoked credential.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PersonCredential' }
components:
  schemas:
    CredentialStatus: { type: string, enum: [active, suspended, revoked] }
    CredentialInput:
      type: object
      required: [kind]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/CredentialKind' }
        value:
          type: string
          maxLength: 128
          description: The card number or template reference. Refused for a PIN.
    PersonCredential:
      type: object
      required: [id, personId, kind, status, issuedAt]
      properties:
        id: { type: string, format: uuid }
        personId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/CredentialKind' }
        value: { type: string, description: Absent for a PIN. }
        pin: { type: string, description: Only in the response that generates it. }
        status: { $ref: '#/components/schemas/CredentialStatus' }
        issuedAt: { type: string, format: date-time }
        revokedAt: { type: string, format: date-time }
