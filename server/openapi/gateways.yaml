paths:
  /gateways:
    get:
      operationId: listGateways
      summary: Gateways by name, the revoked ones last.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/SiteFilter'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of gateways.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GatewayList' }
    post:
      operationId: createGateway
      summary: Adds a gateway and issues its key.
      x-access: [admin]
      x-skip-idempotency: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GatewayInput' }
      responses:
        '201':
          description: The new gateway with its key.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GatewayWithKey' }
  /gateways/{id}:
    get:
      operationId: getGateway
      summary: One gateway.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The gateway.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Gateway' }
    put:
      operationId: updateGateway
      summary: Renames a gateway. Its site never changes.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GatewayUpdate' }
      responses:
        '200':
          description: The renamed gateway.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Gateway' }
  /gateways/{id}/rotate-key:
    post:
      operationId: rotateGatewayKey
      summary: Issues a new key. The previous key is refused from the next request.
      x-access: [admin]
      x-skip-idempotency: true
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The gateway with its new key.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GatewayWithKey' }
  /gateways/{id}/revoke:
    post:
      operationId: revokeGateway
      summary: Refuses the gateway's key permanently. Repeating it changes nothing.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The revoked gateway.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Gateway' }
components:
  schemas:
    GatewayInput:
      type: object
      required: [siteId, name]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 120 }
    GatewayUpdate:
      type: object
      required: [name, version]
      properties:
        name: { type: string, minLength: 1, maxLength: 120 }
        version: { $ref: '#/components/schemas/Version' }
    GatewayStatus:
      type: string
      description: A gateway is `offline` after 90 seconds without a heartbeat.
      enum: [neverSeen, online, offline, revoked]
    Gateway:
      type: object
      required: [id, siteId, siteName, name, status, createdAt, version]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        name: { type: string }
        status: { $ref: '#/components/schemas/GatewayStatus' }
        lastSeenAt: { type: string, format: date-time }
        revokedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
        version: { $ref: '#/components/schemas/Version' }
    GatewayWithKey:
      allOf:
        - $ref: '#/components/schemas/Gateway'
        - type: object
          required: [gatewayKey]
          properties:
            gatewayKey: { type: string, description: Sent once. The server keeps only its hash. }
    GatewayList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Gateway' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
