import type { Schemas } from '../api/apiClient';

export const COMPANY = {
  name: 'Mendes Transfer',
  tax_id: '11.444.777/0001-61',
  address: 'Rua Funchal, 418, Vila Olímpia, São Paulo - SP, 04551-060',
  pix_key: 'financeiro@mendestransfer.example',
  tracking_enabled: true,
};

// prettier-ignore
export const CLIENTS = {
  alvorada: { name: 'Hotel Alvorada', phone: '(11) 3284-7700', email: 'concierge@alvorada.example', notes: 'Pedidos pela recepção, com a Denise.' },
  vertice: { name: 'Vértice Advogados', phone: '(11) 3078-5512', email: 'financeiro@vertice.example', document_id: '11.222.333/0001-81', notes: 'Paga várias corridas em uma só transferência.' },
  novaEventos: { name: 'Nova Eventos', phone: '(11) 3845-2090', email: 'producao@novaeventos.example' },
  atlas: { name: 'Atlas Engenharia', phone: '(11) 5505-3180', email: 'viagens@atlas.example' },
  mariana: { name: 'Mariana Costa', phone: '(11) 98765-4310', email: 'mariana.costa@example.com', document_id: '529.982.247-25' },
  rafael: { name: 'Rafael Nogueira', phone: '(11) 99634-2078', notes: 'Ponte aérea quase toda semana.' },
  luisa: { name: 'Luísa Barreto', phone: '(11) 97410-8852', email: 'luisa.barreto@example.com' },
  joao: { name: 'João Conceição', phone: '(11) 98120-6634' },
  beatriz: { name: 'Beatriz Tanaka', phone: '(11) 99271-0459', notes: 'Precisa de cadeirinha infantil.' },
  eduardo: { name: 'Eduardo Albuquerque', phone: '(21) 98844-1726' },
  helena: { name: 'Helena Figueiredo', phone: '(11) 96502-7381', email: 'helena.f@example.com' },
  michael: { name: 'Michael Brennan', phone: '+1 212 555 0148', document_id: 'US 548201937', notes: 'Fala apenas inglês.' },
} satisfies Record<string, Schemas['ClientInput']>;

// prettier-ignore
export const DRIVERS = {
  paulo: { name: 'Paulo Reis', phone: '(11) 99812-4477', licence_no: '04871236590', licenceDaysLeft: 820, vehicle: 'Toyota Corolla preto', plate: 'FTR4B21' },
  carlos: { name: 'Carlos Mendes', phone: '(11) 99145-3020', licence_no: '02659814733', licenceDaysLeft: 1310, vehicle: 'Jeep Commander cinza', plate: 'GHM7C58' },
  simone: { name: 'Simone Prado', phone: '(11) 98356-9014', licence_no: '05932047168', licenceDaysLeft: 460, vehicle: 'BYD King prata', plate: 'SWA2E96' },
  anderson: { name: 'Anderson Lima', phone: '(11) 97728-5163', licence_no: '03718520944', licenceDaysLeft: -18, vehicle: 'Mercedes-Benz Sprinter', plate: 'EZP9D03' },
};

// prettier-ignore
export const ROUTES = {
  itaimToCongonhas: { pickup_address: 'Rua Joaquim Floriano, 466', dropoff_address: 'Aeroporto de Congonhas', price_cents: 18_000, distanceKm: 9 },
  guarulhosToJardins: { pickup_address: 'Aeroporto de Guarulhos, Terminal 3', dropoff_address: 'Alameda Santos, 2233', price_cents: 30_000, distanceKm: 33, flight_no: 'LA 8065' },
  fariaLimaToViracopos: { pickup_address: 'Av. Faria Lima, 3477', dropoff_address: 'Aeroporto de Viracopos', price_cents: 65_000, distanceKm: 98 },
  paulistaToGuarulhos: { pickup_address: 'Av. Paulista, 1842', dropoff_address: 'Aeroporto de Guarulhos, Terminal 2', price_cents: 35_000, distanceKm: 31 },
  fariaLimaToAlphaville: { pickup_address: 'Av. Faria Lima, 3477', dropoff_address: 'Alameda Rio Negro, 500, Alphaville', price_cents: 40_000, distanceKm: 27 },
  congonhasToBerrini: { pickup_address: 'Aeroporto de Congonhas', dropoff_address: 'Av. Berrini, 1376', price_cents: 16_000, distanceKm: 7, flight_no: 'G3 1025' },
  guarulhosToMorumbi: { pickup_address: 'Aeroporto de Guarulhos, Terminal 2', dropoff_address: 'Av. Morumbi, 6901', price_cents: 40_000, distanceKm: 45, flight_no: 'AD 4471' },
  moemaToSantos: { pickup_address: 'Av. Ibirapuera, 2927', dropoff_address: 'Terminal de Cruzeiros, Santos', price_cents: 78_000, distanceKm: 76 },
  jardinsToCampos: { pickup_address: 'Rua Oscar Freire, 379', dropoff_address: 'Vila Capivari, Campos do Jordão', price_cents: 125_000, distanceKm: 182 },
};

export type ClientKey = keyof typeof CLIENTS;
export type DriverKey = keyof typeof DRIVERS;
export type RouteKey = keyof typeof ROUTES;
