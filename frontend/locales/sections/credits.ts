import { defineStrings } from '../define-strings';

export const credits = defineStrings({
  en: {
    title: 'Credits',
    data: {
      title: 'Places and map',
      text: 'Map, street and place data © OpenStreetMap contributors (ODbL 1.0). Town names from GeoNames (CC BY 4.0). Other sources: US Census Bureau, US EPA, US OSHA, California’s departments of Education and of Health Care Access and Information, All the Places, OpenCage and Amtrak. We selected and edited the data.',
    },
    fonts: {
      title: 'Type and icons',
      text: 'Poppins, by the Indian Type Foundry, under the SIL Open Font License. Ionicons, by Ionic, under the MIT License.',
    },
  },
  es: {
    title: 'Créditos',
    data: {
      title: 'Sitios y mapa',
      text: 'Datos de mapas, calles y sitios © colaboradores de OpenStreetMap (ODbL 1.0). Nombres de ciudades de GeoNames (CC BY 4.0). Otras fuentes: la Oficina del Censo, la EPA y la OSHA de EE. UU., los departamentos de Educación y de Acceso e Información de Salud de California, All the Places, OpenCage y Amtrak. Seleccionamos y editamos los datos.',
    },
    fonts: {
      title: 'Tipografía e íconos',
      text: 'Poppins, de Indian Type Foundry, con licencia SIL OFL. Ionicons, de Ionic, con licencia MIT.',
    },
  },
});
