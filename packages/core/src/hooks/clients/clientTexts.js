import {formatContact} from '@smetka/domain/contacts';
import {joinDetails} from '@smetka/domain/text';

/** Returns the line that distinguishes `client` from others with the same name: "В архиве · +7 900 555-01-17". */
export const describeClient = (client, t) =>
  joinDetails([
    client.archived && t('orders.client.archived'),
    client.phone ? formatContact(client.phone) : client.address,
  ]);
