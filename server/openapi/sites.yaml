paths:
  /sites:
    get:
      operationId: listSites
      summary: The caller's sites, by name.
      x-access: [admin, operator, hr, host]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of sites.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SiteList' }
    post:
      operationId: createSite
      summary: Adds a site. Past the edition's limit it answers 422.
      x-access: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteInput' }
      responses:
        '201':
          description: The new site.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Site' }
  /sites/{id}:
    get:
      operationId: getSite
      summary: One site.
      x-access: [admin, operator, hr, host]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The site.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Site' }
    put:
      operationId: updateSite
      summary: Edits a site. It needs `version`.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteInput' }
      responses:
        '200':
          description: The edited site.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Site' }
    delete:
      operationId: deleteSite
      summary: Deletes a site. While it is in use the answer is 409, naming what uses it.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204': { description: The site is deleted. Its history stays. }
components:
  schemas:
    SiteInput:
      type: object
      required: [name, lat, lng]
      properties:
        id: { type: string, format: uuid, description: An edit ignores it. }
        version: { $ref: '#/components/schemas/Version' }
        name: { type: string, minLength: 1, maxLength: 120 }
        lat: { type: number, minimum: -90, maximum: 90 }
        lng: { type: number, minimum: -180, maximum: 180 }
        timezone:
          type: string
          format: timezone
          description: A new site defaults to the organisation's, and an edited one keeps its own.
        countryCode: { type: string, format: country-code }
    Site:
      type: object
      required: [id, orgId, name, lat, lng, timezone, version]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        name: { type: string }
        lat: { type: number }
        lng: { type: number }
        timezone: { type: string }
        countryCode: { type: string }
        doorCount: { type: integer, description: For admins only. }
        peopleCount: { type: integer, description: Active people. For admins only. }
        version: { $ref: '#/components/schemas/Version' }
    SiteList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Site' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
