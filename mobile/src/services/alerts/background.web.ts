// A closed page is never woken. An open one collects through `useAlertDelivery`.
export {};
