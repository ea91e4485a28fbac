const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const { parseSync, traverse } = require('@babel/core');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

const { PLATFORMS, runProgram } = require('./expo');

function isClassExpression({ node }) {
  const name = node.name?.name ?? node.callee?.name ?? node.key?.name ?? node.id?.name ?? '';
  return /class(name|es)$/i.test(name);
}

/** Tailwind compiles any word that names a class, such as `filter`, so this finds the real uses. */
function listUsedClasses() {
  const classNames = new Set();
  const fileNames = fs.readdirSync('src', { recursive: true });
  for (const fileName of fileNames.filter((name) => /(?<!\.test)\.js$/.test(name))) {
    const code = fs.readFileSync(path.join('src', fileName), 'utf8');
    traverse(
      parseSync(code, { configFile: false, babelrc: false, parserOpts: { plugins: ['jsx'] } }),
      {
        'StringLiteral|TemplateElement'(literal) {
          const { value } = literal.node;
          if (!literal.findParent(isClassExpression)) return;
          for (const word of (value.raw ?? value).split(' ')) classNames.add(word);
        },
      },
    );
  }
  return classNames;
}

/** A class that a browser renders can have no native equivalent, which NativeWind only notes. */
function checkNativeStyles() {
  const usedClasses = listUsedClasses();
  assert.ok(usedClasses.has('bg-surface'), 'no class was found in src');
  for (const platform of PLATFORMS) {
    const css = runProgram('tailwindcss', ['--input', 'global.css', '--no-autoprefixer'], {
      variables: { NATIVEWIND_OS: platform },
    });
    const { rules } = cssToReactNativeRuntime(css, cssToReactNativeRuntimeOptions);
    const warnings = Object.entries(rules)
      .filter(([className, rule]) => usedClasses.has(className) && rule.warnings?.length > 0)
      .map(([className, rule]) => `${className}: ${JSON.stringify(rule.warnings)}`);
    assert.ok('bg-surface' in rules, `platform=${platform} compiled no class of the app`);
    assert.deepEqual(warnings, []);
    console.log(`${platform}: every class in use compiles without a warning`);
  }
}

module.exports = { checkNativeStyles };
