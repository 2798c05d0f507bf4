export const HOSPITALITY_CRITERIA = {
  bartender: {
    requirements: [
      {
        en: 'Hold a current alcohol service certificate for your state',
        es: 'Tener un certificado vigente de tu estado para servir alcohol',
      },
      {
        en: 'Be old enough to serve alcohol where you work',
        es: 'Tener la edad legal para servir alcohol donde trabajes',
      },
      {
        en: 'Make classic cocktails and check IDs at a busy bar',
        es: 'Preparar cocteles clásicos y revisar identificaciones con la barra llena',
      },
    ],
    minDocumentCount: 1,
    documentHint: {
      en: 'Add your alcohol service certificate, such as BASSET, TIPS or RBS.',
      es: 'Agrega tu certificado para servir alcohol, como BASSET, TIPS o RBS.',
    },
    questions: [
      {
        id: 'bar_experience',
        text: {
          en: 'Have you tended bar for 6 months or more?',
          es: '¿Has atendido una barra por 6 meses o más?',
        },
      },
      {
        id: 'classic_cocktails',
        text: {
          en: 'Can you make classic cocktails without a recipe?',
          es: '¿Sabes preparar cocteles clásicos sin receta?',
        },
      },
      {
        id: 'point_of_sale',
        text: {
          en: 'Have you run tabs on a point-of-sale system?',
          es: '¿Has llevado cuentas en un sistema de punto de venta?',
        },
      },
    ],
  },
  server: {
    requirements: [
      { en: 'Take orders and serve guests with care', es: 'Tomar órdenes y atender con amabilidad' },
      { en: 'Carry a loaded tray', es: 'Llevar una bandeja cargada' },
      {
        en: 'Wear black pants, a black shirt and non-slip shoes',
        es: 'Usar pantalón y camisa negros y zapatos antideslizantes',
      },
    ],
    minDocumentCount: 0,
    documentHint: {
      en: 'A food handler card or an alcohol service certificate helps.',
      es: 'Ayuda una tarjeta de manejo de alimentos o un certificado para servir alcohol.',
    },
    questions: [
      {
        id: 'table_service',
        text: { en: 'Have you waited tables in a restaurant?', es: '¿Has atendido mesas en un restaurante?' },
      },
      {
        id: 'banquet_service',
        text: { en: 'Have you served at banquets or weddings?', es: '¿Has servido en banquetes o bodas?' },
      },
      {
        id: 'allergen_training',
        text: {
          en: 'Have you been trained on food allergies?',
          es: '¿Has recibido capacitación sobre alergias alimentarias?',
        },
      },
    ],
  },
  event_staff: {
    requirements: [
      {
        en: 'Greet guests, scan tickets and give directions',
        es: 'Recibir al público, escanear boletos y dar indicaciones',
      },
      { en: 'Help set up and take down tables and chairs', es: 'Ayudar a montar y desmontar mesas y sillas' },
      {
        en: 'Stay on your feet for long periods, sometimes outdoors',
        es: 'Estar de pie por varias horas, a veces al aire libre',
      },
    ],
    minDocumentCount: 0,
    documentHint: {
      en: 'A résumé or a customer service reference helps.',
      es: 'Ayuda un currículum o una referencia de atención al cliente.',
    },
    questions: [
      {
        id: 'event_experience',
        text: {
          en: 'Have you worked at a concert, game or conference?',
          es: '¿Has trabajado en un concierto, partido o congreso?',
        },
      },
      {
        id: 'customer_service',
        text: { en: 'Have you had a job helping customers?', es: '¿Has trabajado atendiendo a clientes?' },
      },
      {
        id: 'cash_handling',
        text: {
          en: 'Have you handled cash or card payments?',
          es: '¿Has cobrado en efectivo o con tarjeta?',
        },
      },
    ],
  },
  food_service: {
    requirements: [
      {
        en: 'Follow food safety and hand-washing rules',
        es: 'Seguir las normas de higiene y de lavado de manos',
      },
      {
        en: 'Prep, portion and serve food, and wash dishes',
        es: 'Preparar, porcionar y servir comida, y lavar platos',
      },
      {
        en: 'Wear non-slip shoes and a hair covering',
        es: 'Usar zapatos antideslizantes y cubrirte el cabello',
      },
    ],
    minDocumentCount: 0,
    documentHint: {
      en: 'Add your food handler card if you have one.',
      es: 'Agrega tu tarjeta de manejo de alimentos si la tienes.',
    },
    questions: [
      {
        id: 'kitchen_experience',
        text: {
          en: 'Have you worked in a commercial kitchen or cafeteria?',
          es: '¿Has trabajado en una cocina comercial o cafetería?',
        },
      },
      {
        id: 'food_handler_card',
        text: {
          en: 'Do you have a current food handler card?',
          es: '¿Tienes una tarjeta de manejo de alimentos vigente?',
        },
      },
      {
        id: 'knife_skills',
        text: {
          en: "Have you prepped food with a chef's knife?",
          es: '¿Has preparado alimentos con cuchillo de chef?',
        },
      },
    ],
  },
};
