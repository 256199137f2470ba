import { SECOND } from '@askyonder/core';
import { useState } from 'react';

export function CopyButton({ text }: { text: string }) {
  const [label, setLabel] = useState('Copy');

  async function copy() {
    setLabel(
      await navigator.clipboard.writeText(text).then(
        () => 'Copied',
        () => 'Blocked',
      ),
    );
    window.setTimeout(() => setLabel('Copy'), 2 * SECOND);
  }

  return (
    <button className="copy" aria-label={`${label} ${text}`} onClick={copy}>
      {label}
    </button>
  );
}
