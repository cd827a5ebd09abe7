import type { auth as english } from '../en/auth';
import type { Translation } from '../types';

export const auth: Translation<typeof english> = {
  email: 'E-mail',
  password: 'Senha',
  newPassword: 'Nova senha',
  passwordHint: 'Pelo menos 8 caracteres',
  signIn: {
    title: 'Cada viagem,\ncada pagamento.',
    subtitle: 'Entre para cuidar dos seus transfers.',
    submit: 'Entrar',
    forgotPassword: 'Esqueceu a senha?',
    createAccount: 'Criar conta da empresa',
    driverPrompt: 'É motorista?',
    join: 'Usar código de convite',
  },
  signUp: {
    title: 'Crie a conta\nda sua empresa',
    subtitle: 'Para quem dirige sozinho ou tem uma frota.',
    companyName: 'Nome da empresa',
    companyNameHint: 'É autônomo? Use o seu nome.',
    submit: 'Criar conta',
    responsibility:
      'O Trajeto organiza seus registros. Reservas, preços e serviços são de sua responsabilidade.',
  },
  join: {
    title: 'Entre para\na equipe',
    subtitle: 'Digite o código de convite que a empresa enviou.',
    inviteCode: 'Código de convite',
    submit: 'Entrar na equipe',
  },
  reset: {
    title: 'Redefina\na sua senha',
    subtitle: 'Vamos enviar um código por e-mail para você criar outra.',
    sendCode: 'Enviar código',
    codeSent: 'Se {{email}} tiver uma conta, o código já está a caminho.',
    code: 'Código',
    submit: 'Salvar nova senha',
    resend: 'Enviar outro código',
    success: 'Senha alterada. Entre com a nova senha.',
  },
  signOut: {
    title: 'Sair da conta?',
    message: 'Seus registros continuam na conta e são removidos deste celular.',
    pendingMessage_one:
      'Há um pagamento ainda não confirmado. Se sair agora, você terá de conferir se ele foi registrado.',
    pendingMessage_other:
      'Há {{count}} pagamentos ainda não confirmados. Se sair agora, você terá de conferir se eles foram registrados.',
    confirm: 'Sair',
  },
};
