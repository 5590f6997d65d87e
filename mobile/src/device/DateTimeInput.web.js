export const DateTimeInput = ({ mode, label, value, onChange, style }) => (
  <input
    type={mode}
    aria-label={label}
    value={value}
    onChange={(event) => onChange(event.target.value)}
    style={{ ...style, boxSizing: 'border-box', borderStyle: 'solid', fontFamily: 'Roboto, system-ui' }}
  />
);
