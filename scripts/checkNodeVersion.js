// Plain JavaScript, because an older Node cannot load TypeScript.
if (Number.parseInt(process.versions.node, 10) < 24) {
  console.error(
    `Node 24 or later is required, but this is Node ${process.versions.node}. Install it from https://nodejs.org, then run "npm ci" again.`,
  );
  process.exit(1);
}
