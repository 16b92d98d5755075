const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

// The directories of src/ that each directory of src/ may import.
const ALLOWED_IMPORTS = {
    core: [],
    theme: ['core'],
    services: ['core'],
    storage: ['core', 'services'],
    state: ['core', 'services', 'storage'],
    controllers: ['core', 'services', 'storage', 'state'],
    components: ['core', 'theme'],
    navigation: ['core', 'theme', 'state', 'components', 'screens'],
    screens: ['core', 'theme', 'services', 'state', 'components', 'navigation'],
};

const COMMON_PATTERNS = [
    {
        regex: '(^|/)(dev|test)/',
        message: 'src/ must not import dev/ or test/.',
    },
    {
        regex: '^(zod|date-fns|@expo/vector-icons|@hookform/resolvers/zod)$',
        message: 'This entry adds unused code to the bundle; import a subpath.',
    },
];

const CORE_PATTERN = {
    regex: '^(react|expo|zustand|@react)',
    message: 'src/core is pure TypeScript, with no React and no I/O.',
};

const restrictImports = ([directory, allowedDirectories]) => ({
    files: [`src/${directory}/**`],
    rules: {
        'no-restricted-imports': [
            'error',
            {
                patterns: [
                    ...COMMON_PATTERNS,
                    ...(directory === 'core' ? [CORE_PATTERN] : []),
                    {
                        regex: `^@src/(?!(${[directory, ...allowedDirectories].join('|')})/)`,
                        message: `src/${directory} may import only: ${allowedDirectories.join(', ')}.`,
                    },
                ],
            },
        ],
    },
});

module.exports = defineConfig(
    globalIgnores(['dist', 'ios', 'android', 'coverage', '**/.expo']),
    typescript.configs.recommended,
    reactHooks.configs.flat.recommended,
    {
        rules: {
            eqeqeq: 'error',
            'func-style': ['error', 'expression'],
            'no-nested-ternary': 'error',
            'react-hooks/exhaustive-deps': 'error',
        },
    },
    {
        files: ['**/*.js'],
        rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: ['test/**'],
        extends: [
            typescript.configs.strictTypeChecked,
            typescript.configs.stylisticTypeChecked,
        ],
        languageOptions: { parserOptions: { project: './tsconfig.json' } },
        rules: {
            '@typescript-eslint/consistent-type-imports': 'error',
            '@typescript-eslint/explicit-module-boundary-types': 'error',
            '@typescript-eslint/no-confusing-void-expression': [
                'error',
                { ignoreArrowShorthand: true },
            ],
            '@typescript-eslint/restrict-template-expressions': [
                'error',
                { allowNumber: true },
            ],
            '@typescript-eslint/switch-exhaustiveness-check': 'error',
        },
    },
    Object.entries(ALLOWED_IMPORTS).map(restrictImports),
);
