import { Typography } from './Typography';

type Props = { error?: string; hint?: string };

/** The error under a form control, or else its hint. */
export function FieldMessage({ error, hint }: Props) {
  if (error) {
    return (
      <Typography
        role="alert"
        aria-live="polite"
        variant="footnote"
        color="danger"
      >
        {error}
      </Typography>
    );
  }
  return hint ? <Typography variant="caption">{hint}</Typography> : null;
}
