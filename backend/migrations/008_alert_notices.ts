export default `
alter table alert_events rename column outlook to latest_window;
`;
