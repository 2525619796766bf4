const input = 'server/openapi.json';

module.exports = {
  client: {
    input,
    output: {
      target: 'src/api/generated/api.ts',
      client: 'axios-functions',
      headers: true,
      override: {
        mutator: {path: 'src/api/sendRequest.ts', name: 'sendRequest'},
      },
    },
  },
  // Request validators, so that forms apply the server's own limits.
  validators: {
    input,
    output: {
      target: 'src/api/generated/validators.ts',
      client: 'zod',
      override: {
        zod: {
          generate: {
            body: true,
            query: true,
            param: false,
            header: false,
            response: false,
          },
        },
      },
    },
  },
};
