process.env.TZ = 'UTC';

module.exports = {
  projects: [
    {
      displayName: 'logic',
      rootDir: __dirname,
      testMatch: ['**/*.test.ts'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
      transform: {
        '\\.[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
    },
  ],
};
