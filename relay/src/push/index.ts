export * from './apnsGateway';
export * from './fcmGateway';
export * from './pushGateways';
