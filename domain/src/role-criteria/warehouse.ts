export const WAREHOUSE_CRITERIA = {
  picker_packer: {
    requirements: [
      {
        en: 'Lift up to 40 lb and stay on your feet for a full shift',
        es: 'Levantar hasta 40 lb y estar de pie todo el turno',
      },
      {
        en: 'Read pick lists and labels, and count accurately',
        es: 'Leer listas de pedidos y etiquetas, y contar sin errores',
      },
      { en: 'Wear closed-toe shoes', es: 'Usar zapatos cerrados' },
    ],
    minDocumentCount: 0,
    documentHint: {
      en: 'A résumé or a reference from a warehouse job helps.',
      es: 'Ayuda un currículum o una referencia de un trabajo en almacén.',
    },
    questions: [
      {
        id: 'warehouse_experience',
        text: {
          en: 'Have you picked or packed orders before?',
          es: '¿Has surtido o empacado pedidos antes?',
        },
      },
      {
        id: 'handheld_scanner',
        text: {
          en: 'Have you used a handheld barcode scanner?',
          es: '¿Has usado un escáner de códigos de barras?',
        },
      },
      {
        id: 'lift_40_lb',
        text: {
          en: 'Can you lift 40 lb, with or without an accommodation?',
          es: '¿Puedes levantar 40 lb, con o sin adaptaciones?',
        },
      },
    ],
  },
  general_labor: {
    requirements: [
      { en: 'Lift and carry up to 50 lb', es: 'Levantar y cargar hasta 50 lb' },
      {
        en: 'Follow safety instructions, indoors and outdoors',
        es: 'Seguir las normas de seguridad, bajo techo y al aire libre',
      },
      { en: 'Wear safety-toe boots', es: 'Usar botas con punta de seguridad' },
    ],
    minDocumentCount: 0,
    documentHint: {
      en: 'An OSHA 10 card or a work reference helps.',
      es: 'Ayuda una tarjeta OSHA 10 o una referencia de trabajo.',
    },
    questions: [
      {
        id: 'truck_loading',
        text: { en: 'Have you loaded or unloaded trucks?', es: '¿Has cargado o descargado camiones?' },
      },
      {
        id: 'hand_tools',
        text: { en: 'Have you worked with hand tools?', es: '¿Has trabajado con herramientas de mano?' },
      },
      {
        id: 'safety_boots',
        text: { en: 'Do you have safety-toe boots?', es: '¿Tienes botas con punta de seguridad?' },
      },
    ],
  },
  material_handler: {
    requirements: [
      { en: 'Move, wrap and stage pallets safely', es: 'Mover, envolver y acomodar tarimas de forma segura' },
      {
        en: 'Check deliveries against their paperwork',
        es: 'Revisar que las entregas coincidan con sus documentos',
      },
      {
        en: 'Drive a forklift only if you are certified',
        es: 'Manejar montacargas solo si tienes certificación',
      },
    ],
    minDocumentCount: 0,
    documentHint: {
      en: 'Add your forklift certificate if you have one.',
      es: 'Agrega tu certificado de montacargas si lo tienes.',
    },
    questions: [
      {
        id: 'pallet_jack',
        text: { en: 'Have you used a pallet jack?', es: '¿Has usado un patín hidráulico (pallet jack)?' },
      },
      {
        id: 'forklift_certificate',
        text: {
          en: 'Do you have a current forklift certificate?',
          es: '¿Tienes un certificado de montacargas vigente?',
        },
      },
      {
        id: 'shipping_receiving',
        text: {
          en: 'Have you worked in shipping or receiving?',
          es: '¿Has trabajado en envíos o en recepción de mercancía?',
        },
      },
    ],
  },
};
