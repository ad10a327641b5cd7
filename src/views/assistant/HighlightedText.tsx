import { Typography } from '../../ui/Typography';
import { splitHighlights } from './splitHighlights';

type Props = { text: string; highlights: string[] };

export function HighlightedText({ text, highlights }: Props) {
  return (
    <Typography selectable color="textPrimary">
      {splitHighlights(text, highlights).map((segment, index) =>
        segment.isHighlighted ? (
          <Typography key={index} variant="bodyStrong">
            {segment.text}
          </Typography>
        ) : (
          segment.text
        ),
      )}
    </Typography>
  );
}
