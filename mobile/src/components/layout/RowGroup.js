import { Children, Fragment } from 'react';
import { styled } from 'styled-components/native';
import { space } from '../../theme';
import { Pane } from './Pane';
import { Column } from './Layout';
import { SectionLabel } from './SectionLabel';
import { Txt } from '../content/Txt';

export const Hairline = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.color.hairline};
`;

/** Rows in one card, with an optional `title` above and `note` below. */
export function RowGroup({ title, note, style, children }) {
  return (
    <Column $gap={space.small} style={style}>
      {title ? <SectionLabel>{title}</SectionLabel> : null}
      <Pane padded={false}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Hairline />}
            {row}
          </Fragment>
        ))}
      </Pane>
      {note ? (
        <Txt variant="caption" tone="soft">
          {note}
        </Txt>
      ) : null}
    </Column>
  );
}
