paths:
  /organisation:
    get:
      operationId: getOrganisation
      summary: The caller's organisation, with its usage against the edition's limits.
      x-access: [admin]
      responses:
        '200':
          description: The organisation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Organisation' }
    put:
      operationId: updateOrganisation
      summary: Edits the organisation. The edition and deployment change only from the command line.
      x-access: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrganisationUpdate' }
      responses:
        '200':
          description: The edited organisation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Organisation' }
  /organisation/setup:
    get:
      operationId: getSetupProgress
      summary: Which steps of the set-up are complete.
      x-access: [admin]
      responses:
        '200':
          description: One flag for each step.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SetupProgress' }
components:
  schemas:
    OrganisationUpdate:
      type: object
      required: [name, timezone, version]
      properties:
        name: { type: string, minLength: 1, maxLength: 120 }
        timezone: { type: string, format: timezone }
        version: { $ref: '#/components/schemas/Version' }
    Organisation:
      type: object
      required: [id, name, edition, deployment, timezone, siteUsage, peopleUsage, version]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        edition: { $ref: '#/components/schemas/Edition' }
        deployment: { $ref: '#/components/schemas/Deployment' }
        timezone: { type: string, description: The default for new sites. }
        siteUsage: { $ref: '#/components/schemas/EditionUsage' }
        peopleUsage: { $ref: '#/components/schemas/EditionUsage' }
        version: { $ref: '#/components/schemas/Version' }
    EditionUsage:
      type: object
      required: [count]
      properties:
        count: { type: integer, description: Deactivated people and deleted sites do not count. }
        limit: { type: integer, description: Absent when there is no limit. }
    SetupProgress:
      type: object
      required: [hasSite, hasDoor, hasGateway, hasAccessGroup, hasShift, hasPerson]
      properties:
        hasSite: { type: boolean }
        hasDoor: { type: boolean }
        hasGateway: { type: boolean }
        hasAccessGroup: { type: boolean }
        hasShift: { type: boolean }
        hasPerson: { type: boolean }
