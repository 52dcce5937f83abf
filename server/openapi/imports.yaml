paths:
  /imports:
    get:
      operationId: listImports
      summary: Committed imports, newest first.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of imports.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportSummaryList' }
  /imports/columns:
    post:
      operationId: readImportColumns
      summary: Lists a file's columns and suggests a mapping. Nothing is stored.
      x-access: [admin]
      x-skip-idempotency: true
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ImportUpload' }
      responses:
        '200':
          description: The file's columns.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportLayout' }
  /imports/preview:
    post:
      operationId: previewImport
      summary: Checks every row of a file. The preview can be committed for 24 hours.
      x-access: [admin]
      x-skip-idempotency: true
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ImportUpload' }
      responses:
        '201':
          description: The preview, with `rows`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportJob' }
  /imports/{id}:
    get:
      operationId: getImport
      summary: One preview or committed import.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: The import, with `rows`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportJob' }
  /imports/{id}/check:
    post:
      operationId: checkImport
      summary: What a commit with the same body would do now. Nothing is stored.
      x-access: [admin]
      x-skip-idempotency: true
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ImportSelection' }
      responses:
        '200':
          description: The current counts and errors.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportJob' }
  /imports/{id}/commit:
    post:
      operationId: commitImport
      summary: Checks the rows again and stores the valid ones, in one transaction.
      description: A repeated commit changes nothing and returns the first result.
      x-access: [admin]
      x-skip-idempotency: true
      parameters:
        - $ref: '#/components/parameters/PathId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ImportSelection' }
      responses:
        '200':
          description: The committed import.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportJob' }
  /imports/{id}/errors:
    get:
      operationId: downloadImportErrors
      summary: The failed rows with their errors, as a file that can be corrected and imported.
      x-access: [admin]
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '200':
          description: A CSV file.
          headers:
            Content-Disposition: { required: true, schema: { type: string } }
          content:
            text/csv:
              schema: { type: string, format: binary }
  /import-templates/{kind}:
    get:
      operationId: downloadImportTemplate
      summary: A file with the column names and no rows.
      x-access: [admin]
      parameters:
        - name: kind
          in: path
          required: true
          schema: { $ref: '#/components/schemas/ImportKind' }
      responses:
        '200':
          description: A CSV file.
          headers:
            Content-Disposition: { required: true, schema: { type: string } }
          content:
            text/csv:
              schema: { type: string, format: binary }
components:
  schemas:
    ImportKind: { type: string, enum: [people, credentials] }
    ImportState: { type: string, enum: [previewed, committed] }
    ImportField:
      type: string
      enum:
        - employeeCode
        - fullName
        - firstName
        - lastName
        - siteName
        - email
        - phone
        - accessGroup
        - shift
        - cardNumber
        - kind
        - value
    ImportTextByField:
      type: object
      description: Its keys are values of `ImportField`.
      additionalProperties: { type: string }
      x-go-type: map[ImportField]string
    ImportUpload:
      type: object
      required: [file, kind]
      properties:
        file:
          type: string
          format: binary
          description: A CSV file of at most 5 MB and 5,000 rows.
        kind: { $ref: '#/components/schemas/ImportKind' }
        columnMapping:
          type: string
          maxLength: 10000
          description: |
            A JSON object of column names by `ImportField`, such as `{"employeeCode": "Staff no"}`.
            It replaces the suggested mapping.
        encoding:
          type: string
          maxLength: 40
          default: utf-8
          description: A WHATWG label such as `windows-1252`. A byte order mark overrides it.
    ImportLayout:
      type: object
      required: [headerRow, rowCount, columns, suggestedMapping]
      properties:
        headerRow: { type: integer, description: The row that holds the column names. }
        rowCount: { type: integer }
        columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
        suggestedMapping: { $ref: '#/components/schemas/ImportTextByField' }
    ImportColumn:
      type: object
      required: [name, samples, isPin]
      properties:
        name: { type: string, description: Unique within the file. }
        samples: { type: array, items: { type: string } }
        isPin: { type: boolean, description: A column of PINs has no samples and can't be mapped. }
    ImportSelection:
      type: object
      properties:
        excludedRows:
          type: array
          maxItems: 5000
          items: { type: integer, minimum: 1, maximum: 10000000 }
    ImportJob:
      type: object
      description: '`total` is the sum of `ready`, `imported`, `skipped` and `failed`.'
      required:
        - id
        - kind
        - fileName
        - userName
        - state
        - total
        - ready
        - imported
        - skipped
        - failed
        - errors
        - skippedRows
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ImportKind' }
        fileName: { type: string }
        userName: { type: string }
        state: { $ref: '#/components/schemas/ImportState' }
        total: { type: integer }
        ready: { type: integer, description: The valid rows of a preview. }
        imported: { type: integer }
        skipped: { type: integer, description: Excluded rows and repeated header rows. }
        failed: { type: integer }
        errors: { type: array, items: { $ref: '#/components/schemas/ImportRowError' } }
        skippedRows: { type: array, items: { type: integer } }
        rows: { type: array, items: { $ref: '#/components/schemas/ImportRow' } }
        committedAt: { type: string, format: date-time }
    ImportRow:
      type: object
      required: [row, values]
      properties:
        row: { type: integer, description: The number that a spreadsheet shows. }
        values: { $ref: '#/components/schemas/ImportTextByField' }
        isRepeatedHeader: { type: boolean, x-go-type-skip-optional-pointer: true, x-omitzero: true }
    ImportRowError:
      type: object
      required: [row, message]
      properties:
        row: { type: integer }
        message: { type: string }
    ImportSummary:
      type: object
      required: [id, kind, fileName, userName, imported, skipped, failed, committedAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ImportKind' }
        fileName: { type: string }
        userName: { type: string }
        imported: { type: integer }
        skipped: { type: integer }
        failed: { type: integer }
        committedAt: { type: string, format: date-time }
    ImportSummaryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ImportSummary' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
