import { object, string } from 'yup';

export const gatewayNameSchema = object({
  name: string().trim().required("Enter the gateway's name."),
});

export const newGatewaySchema = gatewayNameSchema.shape({
  siteId: string().required('Choose a site.'),
});
